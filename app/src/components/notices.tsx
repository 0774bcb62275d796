import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {explain} from '../i18n/useText';
import {CARD, IconTile} from './Card';
import type {IconName} from './Icon';
import {Txt} from './Txt';

const card = (accent: 'success' | 'warning' | 'danger', icon: IconName): ToastConfig[string] =>
  function Notice({text1, isVisible}) {
    return isVisible ? (
      <View
        role="alert"
        className={`${CARD} w-[92%] max-w-[400px] flex-row items-center gap-3 p-3 shadow-lg`}>
        <IconTile icon={icon} accent={accent} />
        <Txt className="flex-1">{text1}</Txt>
      </View>
    ) : null;
  };

const CONFIG: ToastConfig = {
  success: card('success', 'check-circle-outline'),
  warning: card('warning', 'alert-outline'),
  error: card('danger', 'alert-circle-outline'),
};

/** Notices appear over the header, where they hide no button that a sale needs. */
export function Notices() {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 4} />;
}

// Shown at once, a notice would go to a sheet that is closing in this very moment, and vanish with it.
const SETTLE_MS = 50;
const show = (type: string, text1: string, visibilityTime: number) =>
  void setTimeout(() => Toast.show({type, text1, visibilityTime}), SETTLE_MS);

export const showSuccess = (message: string) => show('success', message, 2500);
export const showWarning = (message: string) => show('warning', message, 4000);
export const showFailure = (error: unknown) => show('error', explain(error), 6000);
