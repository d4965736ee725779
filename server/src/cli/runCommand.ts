import {getRootCause} from '../db/databaseErrors.js';

/** Runs an entry point; a failure prints one line and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    const cause = getRootCause(error);
    console.error(cause instanceof Error ? cause.message : cause);
    process.exit(1);
  });
}
