import type {DevicePlatform} from '@pos/core';

export const devicePlatform: DevicePlatform = 'web';

export function onLinkOpened(listener: (url: string) => void): () => void {
  const take = () => {
    if (!location.hash) return;
    listener(location.href);
    // A code must not stay in the address bar or the history of a shared till.
    history.replaceState(history.state, '', location.pathname + location.search);
  };
  take();
  window.addEventListener('hashchange', take);
  return () => window.removeEventListener('hashchange', take);
}

export const openLink = async (url: string): Promise<unknown> => location.assign(url);
