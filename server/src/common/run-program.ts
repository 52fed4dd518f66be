import { OperatorError } from './operator-error';

/** Runs an entry point. A wrong setting is reported as a sentence, without a stack trace. */
export function runProgram(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  });
}
