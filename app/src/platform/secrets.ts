import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/** The Keychain on iOS and the Keystore on Android. */
export const secrets = {
  async read(name: string): Promise<string | null> {
    const found = await getGenericPassword({service: name});
    return found ? found.password : null;
  },
  async write(name: string, value: string): Promise<void> {
    await setGenericPassword(name, value, {
      service: name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async remove(name: string): Promise<void> {
    await resetGenericPassword({service: name});
  },
};
