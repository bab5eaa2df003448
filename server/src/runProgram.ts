import {causeOf} from './db/failures';

/** Runs an entry point. If it fails, says why without a stack trace and exits with 1. */
export const runProgram = (program: () => Promise<void>) => {
  program().catch((error: unknown) => {
    const cause = causeOf(error);
    console.error(cause instanceof Error ? cause.message : cause);
    process.exit(1);
  });
};

/** The listeners stay, because npm passes on a signal that the terminal has sent too. */
export const stopRequested = () =>
  new Promise<unknown>(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
