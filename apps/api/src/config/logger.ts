import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Leaves out messages, which can quote a query's values and so a student's notes. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    ...('code' in error && { code: error.code }),
    ...('syscall' in error && { message: error.message }),
    at: error.stack
      ?.split(error.message || error.name)
      .at(-1)
      ?.match(/(?<=^ {4}at ).*/gm),
    ...(error.cause !== undefined && { cause: describeError(error.cause) }),
  };
}

export const createLogger = (level: LevelWithSilent, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { error: describeError } }, destination);
