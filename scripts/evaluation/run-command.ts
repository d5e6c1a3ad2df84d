import { parseArgs } from 'node:util';

import { z } from 'zod';

import { type IsoDate, toZonedTime } from '../../src/domain/time';

interface CommandArguments {
  today: IsoDate;
  filePaths: string[];
}

const USAGE_EXIT_CODE = 2;

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Prints `message` to standard error and makes the process fail when it ends. */
export function reportError(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function parseCommandArguments(args: string[]): CommandArguments {
  const { values, positionals } = parseArgs({
    args,
    options: { today: { type: 'string' } },
    allowPositionals: true,
  });
  const today =
    values.today ?? toZonedTime(Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone).date;
  if (!z.iso.date().safeParse(today).success)
    throw new Error(`--today must be a date as YYYY-MM-DD, got ${today}`);
  if (positionals.length === 0) throw new Error('Expected at least one file path');
  return { today, filePaths: positionals };
}

/** Runs `command` with the arguments of the process, or prints `usage` when they are invalid. */
export function runCommand(
  usage: string,
  command: (commandArguments: CommandArguments) => Promise<void>,
): void {
  try {
    command(parseCommandArguments(process.argv.slice(2))).catch((error) =>
      reportError(getErrorMessage(error)),
    );
  } catch (error) {
    console.error(`${getErrorMessage(error)}\nUsage: ${usage}`);
    process.exitCode = USAGE_EXIT_CODE;
  }
}
