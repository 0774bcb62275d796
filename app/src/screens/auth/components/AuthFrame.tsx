import type {ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Logo} from '../../../components/Logo';
import {Page} from '../../../components/Screen';
import {Txt} from '../../../components/Txt';

/** The page of every step before the till opens. */
export function AuthFrame({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle: string;
  children: ReactNode;
}) {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      className="flex-1 bg-page"
      style={{paddingTop: top, paddingBottom: bottom}}>
      <Page className="w-full max-w-md grow justify-center gap-4 self-center p-5">
        <Logo />
        <View className="mb-2 gap-1">
          <Txt role="heading" aria-level={1} look="figure" className="text-center">
            {title}
          </Txt>
          <Txt tone="muted" className="text-center">
            {subtitle}
          </Txt>
        </View>
        {children}
      </Page>
    </KeyboardAvoidingView>
  );
}
