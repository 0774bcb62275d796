import type {secrets as keychain} from './secrets';
import {deviceStorage} from './storage';

/** For the web and Windows, where the app's own storage is the most private place within reach. */
export const secrets: typeof keychain = {
  read: name => deviceStorage.getItem(`secret/${name}`),
  write: (name, value) => deviceStorage.setItem(`secret/${name}`, value),
  remove: name => deviceStorage.removeItem(`secret/${name}`),
};
