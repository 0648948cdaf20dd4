/** `npm run survey:export` */
import path from 'node:path';

import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';

import { readServerConfig } from './config';
import { exportSurveyResponses } from './export/exportSurveyResponses';
import { getErrorMessage } from './getErrorMessage';

/** Returns `YYYY-MM-DD`. Also accepts 2026/5/3 and 2026年5月3日, in digits of either width. */
function parseDateOption(value: string): string {
  const [, ...fields] =
    /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})日?$/.exec(value.normalize('NFKC').trim()) ?? [];
  const date = fields.map((field) => field.padStart(2, '0')).join('-');
  if (!z.iso.date().safeParse(date).success) {
    throw new InvalidArgumentError('Expected a calendar date such as 2026-05-03.');
  }
  return date;
}

async function runExport(options: { output: string; from?: string; to?: string }): Promise<void> {
  const { from: fromDate, to: toDate } = options;
  if (fromDate && toDate && fromDate > toDate) {
    throw new Error(`--from ${fromDate} is after --to ${toDate}`);
  }
  // npm runs scripts in the project's root; INIT_CWD is the directory where the command was typed.
  const outputPath = path.resolve(process.env.INIT_CWD ?? '.', options.output);
  const config = readServerConfig(process.env);
  const responseCount = await exportSurveyResponses({ ...config, outputPath, fromDate, toDate });
  console.log(`Responses written to ${outputPath}: ${responseCount}`);
}

new Command('npm run survey:export --')
  .description('Write the responses to a CSV file. Reads DATABASE_URL and PACK_DIRECTORY.')
  .requiredOption('--output <file.csv>', 'the file to write')
  .option('--from <date>', 'the first day to include, in Japan', parseDateOption)
  .option('--to <date>', 'the last day to include, in Japan', parseDateOption)
  .showHelpAfterError()
  .action(runExport)
  .parseAsync()
  .catch((error: unknown) => {
    console.error(`Export failed: ${getErrorMessage(error)}`);
    process.exitCode = 1;
  });
