import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useText} from '../i18n/useText';
import {useOpenMenu} from '../platform/Shell';
import {DeletionBanner} from '../screens/privacy/components/DeletionBanner';
import {WaitingOrdersBanner} from '../screens/seller/components/WaitingOrdersBanner';
import {IconButton} from './Button';
import {ClockBanner} from './ClockBanner';
import {SyncBadge} from './SyncBadge';
import {Txt} from './Txt';

interface ScreenProps {
  title: string;
  /** Shows a back arrow in place of the menu. */
  back?: boolean;
  /** White icon buttons for the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The brand header over a page. Every staff screen is one. */
export function Screen({title, back, actions, children}: ScreenProps) {
  const t = useText();
  const navigation = useNavigation();
  const openMenu = useOpenMenu();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View className="bg-brand" style={{paddingTop: top, paddingLeft: left, paddingRight: right}}>
        <View className="min-h-[60px] flex-row items-center gap-1 pl-1 pr-3">
          {back && (
            <IconButton
              icon="arrow-left"
              tone="white"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          {!back && openMenu && (
            <IconButton icon="menu" tone="white" label={t('common.menu')} onPress={openMenu} />
          )}
          <Txt
            role="heading"
            aria-level={1}
            look="strong"
            tone="white"
            numberOfLines={2}
            className={`flex-1 uppercase tracking-widest ${back || openMenu ? '' : 'pl-4'}`}>
            {title}
          </Txt>
          {actions}
          <SyncBadge />
        </View>
      </View>
      <View className="flex-1" style={{paddingLeft: left, paddingRight: right}}>
        <ClockBanner />
        <DeletionBanner />
        <WaitingOrdersBanner />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Classes for the content of a scrolling page or list: a centred column with the usual gaps. */
export const COLUMN = 'w-full max-w-3xl grow gap-3 self-center p-4';

export function Page({children, className = COLUMN}: {children: ReactNode; className?: string}) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName={className}>
      {children}
    </ScrollView>
  );
}
