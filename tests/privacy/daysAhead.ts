import {DAY_MS} from '@pos/core';

/** The environment that puts a spawned server's clock ahead. */
export function daysAhead(days: number): NodeJS.ProcessEnv {
  const script = `const {now} = Date; Date.now = () => now() + ${days * DAY_MS};`;
  return {NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(script)}`};
}
