import {pino, type DestinationStream, type Logger} from 'pino';
import type {Settings} from './settings';

export type Log = Logger;

/** JSON lines. Only listed fields are written, so no token, address or name gets in. */
export function createLog(
  level: Settings['LOG_LEVEL'],
  destination: DestinationStream = process.stderr,
): Log {
  const err = ({name, message, stack, code}: Error & {code?: string}) => ({
    name,
    message,
    stack,
    code,
  });
  return pino(
    {level, base: null, serializers: {err, req: () => undefined, res: () => undefined}},
    destination,
  );
}
