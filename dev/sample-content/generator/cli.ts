/** `npm run sample:build` */
import { runBuildCommand } from '@yamabiko/pack-builder';
import { Command } from 'commander';

import { generateSampleMedia } from './generateSampleMedia';
import { SAMPLE_CONTENT_DIRECTORY } from './samplePaths';
import { resolveUserPath } from '../../scripts/projectPaths';

await new Command('npm run sample:build --')
  .description('Generate the sample media and publish the sample as the next pack version.')
  .requiredOption('--output <packDirectory>', 'the directory that the server serves')
  .showHelpAfterError()
  .action(async (options: { output: string }) => {
    await generateSampleMedia(console.log);
    const isSuccessful = await runBuildCommand({
      contentDirectory: SAMPLE_CONTENT_DIRECTORY,
      outputDirectory: resolveUserPath(options.output),
    });
    process.exitCode = isSuccessful ? 0 : 1;
  })
  .parseAsync();
