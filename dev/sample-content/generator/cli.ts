/** Entry point of `npm run sample:build`. */
import { program } from 'commander';

import { buildSamplePack } from './buildSamplePack';

program
  .name('npm run sample:build --')
  .description('Generate the sample media and publish the sample pack.')
  .requiredOption('--output <packDirectory>', 'directory that receives the pack and its manifest')
  .action(async ({ output }: { output: string }) => {
    await buildSamplePack(output);
  });

await program.parseAsync();
