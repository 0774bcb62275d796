import {TurboModuleRegistry} from 'react-native';

// Firebase is linked only into builds that have its settings file.
const crashlytics =
  TurboModuleRegistry.get('NativeRNFBTurboApp') && import('@react-native-firebase/crashlytics');

/** Sends where it failed. The message is left out, since it could quote what someone typed. */
export function reportCrash(error: Error): void {
  const report = Object.assign(new Error(error.name), {
    stack: error.stack?.replace(error.message, ''),
  });
  void crashlytics?.then(({getCrashlytics, recordError}) => recordError(getCrashlytics(), report));
}
