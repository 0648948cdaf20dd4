/** `npm run pack:build` */
import { Command } from 'commander';

import { runBuildCommand } from './runBuildCommand';

await new Command('npm run pack:build --')
  .description('Validate a content directory and publish it as the next pack version.')
  .argument('<contentDirectory>', 'tables, photos, recordings, routes and map tiles')
  .requiredOption('--output <packDirectory>', 'the directory that the server serves')
  .option('--dry-run', 'validate only', false)
  .showHelpAfterError()
  .action(async (contentDirectory: string, options: { output: string; dryRun: boolean }) => {
    const isSuccessful = await runBuildCommand({
      contentDirectory,
      outputDirectory: options.output,
      isDryRun: options.dryRun,
    });
    process.exitCode = isSuccessful ? 0 : 1;
  })
  .parseAsync();
