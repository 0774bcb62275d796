import type {Permission} from '@pos/core';
import {
  useNavigation,
  type NavigationProp,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import {useCallback, type ComponentType} from 'react';
import type {IconName} from '../components/Icon';
import type {TextKey} from '../i18n/allTexts';

/** Each view's screens and their parameters. An area adds its views by augmenting this. */
export interface ViewScreens {
  Home: ParamListBase;
  Settings: ParamListBase;
}
export type ViewName = keyof ViewScreens;

export interface ViewEntry {
  name: ViewName;
  title: TextKey;
  icon: IconName;
  /** Any one of these shows the view. Null shows it to everyone. */
  permissions: readonly Permission[] | null;
  /** `tab` and `menu` are in the drawer and on Home, `tab` also in the phone's tab bar. The rest are groups in Settings. */
  place: 'tab' | 'menu' | 'business' | 'device' | 'account';
  /** The view's stack or only screen, made with `lazy` unless a sale needs it. */
  component: ComponentType;
}

/** Goes to a view, and optionally to one of its screens. */
export function useOpenView() {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return useCallback(
    <Name extends ViewName>(name: Name, target?: NavigatorScreenParams<ViewScreens[Name]>) =>
      navigation.navigate('Views', {
        screen: name,
        params: target && {pop: true, initial: false, ...target},
      }),
    [navigation],
  );
}

export const STACK_OPTIONS = {headerShown: false};
