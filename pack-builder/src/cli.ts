/** `npm run pack:build` */
import { Command } from 'commander';

import { runBuildCommand } from './runBuildCommand';

interface CommandOptions {
  output?: string;
  cache?: string;
  dryRun: boolean;
}

await new Command('npm run pack:build --')
  .description('Validate a content directory and publish it as the next pack version.')
  .argument('<contentDirectory>', 'tables, photos, recordings, routes and map tiles')
  .option('--output <packDirectory>', 'the directory that the server serves')
  .option('--dry-run', 'validate only; --output is then not required', false)
  .option('--cache <cacheDirectory>', 'converted media (default: .cache/pack-builder)')
  .showHelpAfterError()
  .action(async (contentDirectory: string, options: CommandOptions, command: Command) => {
    const { output = '', cache, dryRun } = options;
    if (!output && !dryRun)
      command.error("error: required option '--output <packDirectory>' not specified");
    const isSuccessful = await runBuildCommand({
      contentDirectory,
      outputDirectory: output,
      cacheDirectory: cache,
      isDryRun: dryRun,
    });
    process.exitCode = isSuccessful ? 0 : 1;
  })
  .parseAsync();
