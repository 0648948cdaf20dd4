/** `npm run pack:build` */
import { resolve } from 'node:path';

import { Command } from 'commander';

import { runBuildCommand } from './runBuildCommand';

interface CommandOptions {
  output?: string;
  cache?: string;
  dryRun: boolean;
}

/** npm runs a script in the project's root, and sets INIT_CWD to where the command was typed. */
const callerDirectory = process.env.INIT_CWD ?? '.';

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
      contentDirectory: resolve(callerDirectory, contentDirectory),
      outputDirectory: resolve(callerDirectory, output),
      cacheDirectory: cache && resolve(callerDirectory, cache),
      isDryRun: dryRun,
    });
    process.exitCode = isSuccessful ? 0 : 1;
  })
  .parseAsync();
