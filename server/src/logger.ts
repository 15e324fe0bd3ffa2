import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** A failed query's message and parameters can hold riders' data, so only its SQL is logged. */
function serializeError(error: unknown) {
  if (error instanceof DrizzleQueryError) {
    const code = error.cause && 'code' in error.cause ? error.cause.code : undefined;
    return { type: 'DrizzleQueryError', code, query: error.query };
  }
  if (error instanceof Error) {
    return { type: error.name, message: error.message, stack: error.stack };
  }
  return { type: typeof error };
}

/** Log an error as `{ err }`, with a message of your own. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { err: serializeError } },
    destination ?? pino.destination({ sync: false }),
  );
}
