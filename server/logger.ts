import { pino, type DestinationStream, type Logger } from 'pino';

/** An error's other fields can hold the row or the message that it was about, so they are never logged. */
function loggable({ name, code, stack }: NodeJS.ErrnoException): object {
  return { name, code, stack };
}

export function loggerTo(destination: DestinationStream): Logger {
  return pino({ serializers: { err: loggable } }, destination);
}
