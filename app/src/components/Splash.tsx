import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Loading} from './States';
import {Txt} from './Txt';

/** Fills the screen while the app cannot be used yet. */
export function Splash({
  title,
  message,
  children,
}: {
  title?: string;
  message?: string;
  children?: ReactNode;
}) {
  return (
    <View className="flex-1 items-center justify-center bg-page p-6">
      <View className="w-full max-w-sm gap-3">
        {children ?? <Loading />}
        {title ? (
          <Txt role="heading" look="title" className="text-center">
            {title}
          </Txt>
        ) : null}
        {message ? (
          <Txt tone="muted" className="text-center">
            {message}
          </Txt>
        ) : null}
      </View>
    </View>
  );
}
