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

export const showSuccess = (message: string) =>
  Toast.show({type: 'success', text1: message, visibilityTime: 2500});
export const showWarning = (message: string) => Toast.show({type: 'warning', text1: message});
export const showFailure = (error: unknown) =>
  Toast.show({type: 'error', text1: explain(error), visibilityTime: 6000});
