import type {ShopLink} from '@pos/core';
import {useCallback, useEffect, useState} from 'react';
import {onConnectionChange} from '../../platform/connection';
import {ServerClient, type Request} from '../../sync/serverClient';

const EVERY_MS = 30_000;

export function askShop<T>({serverUrl, outletId}: ShopLink, request: Request): Promise<T> {
  const client = new ServerClient({
    baseUrl: () => `${serverUrl}/shop/${outletId}`,
    refreshToken: async () => null,
    onSignedOut: () => undefined,
  });
  return client.request({...request, anonymous: true});
}

/**
 * The shop's own small query hook, since RTK Query would not fit in its first load. The last answer
 * stays on screen through a failure, and it asks again by itself while `isUnsettled`.
 */
export function useShopQuery<T>(link: ShopLink, path: string, isUnsettled: (answer: T) => boolean) {
  const [state, setState] = useState<{answer?: T; failure?: unknown}>({});
  const refetch = useCallback(
    () =>
      askShop<T>(link, {path, query: {table: link.tableCode}}).then(
        answer => setState({answer}),
        (failure: unknown) => setState(last => ({...last, failure})),
      ),
    [link, path],
  );
  useEffect(() => {
    void refetch();
    return onConnectionChange(() => void refetch());
  }, [refetch]);

  const polling = state.answer === undefined || isUnsettled(state.answer);
  useEffect(() => {
    const timer = polling ? setInterval(() => void refetch(), EVERY_MS) : undefined;
    return () => clearInterval(timer);
  }, [polling, refetch]);
  return {...state, refetch};
}
