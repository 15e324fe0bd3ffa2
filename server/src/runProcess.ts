import { ConfigError } from './config.ts';
import { ApiError } from './http/errors.ts';
import { InputFileError } from './lib/InputFileError.ts';

/** Runs an entry point. A fault that the operator can correct prints one line and exits with 1. */
export async function runProcess(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(
      error instanceof ConfigError ||
      error instanceof InputFileError ||
      error instanceof ApiError
    )) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}

/** Resolves on SIGINT or SIGTERM. Repeats are ignored, since npm forwards each signal again. */
export function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}
