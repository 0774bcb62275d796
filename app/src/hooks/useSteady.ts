import {useLayoutEffect, useRef, useState} from 'react';

type Handlers = Record<string, (...args: never[]) => unknown>;

/** One object for the component's life, whose functions call the latest render's. */
export function useSteady<T extends Handlers>(handlers: T): T {
  const latest = useRef(handlers);
  useLayoutEffect(() => void (latest.current = handlers));
  const [steady] = useState(() => {
    const forward = (name: string) => [name, (...args: never[]) => latest.current[name]?.(...args)];
    return Object.fromEntries(Object.keys(handlers).map(forward)) as T;
  });
  return steady;
}
