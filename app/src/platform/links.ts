import type {DevicePlatform} from '@pos/core';
import {Linking, Platform} from 'react-native';

export const devicePlatform = Platform.OS as DevicePlatform;

/** Hears the link that launched the app, and each one that is opened while it runs. */
export function onLinkOpened(listener: (url: string) => void): () => void {
  void Linking.getInitialURL().then(url => url && listener(url));
  const subscription = Linking.addEventListener('url', ({url}) => listener(url));
  return () => subscription.remove();
}

/** Hands a `mailto:` or similar link to the app that takes it. */
export const openLink = (url: string): Promise<unknown> => Linking.openURL(url);
