import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Page} from '../../../components/Screen';
import {PrinterButton} from '../../printer/components/PrinterButton';

interface StepProps {
  children: ReactNode;
  /** Stays in view above the action. */
  strip?: ReactNode;
  action: ReactNode;
}

/** One moment of the checkout: content that scrolls, over its main action. */
export function Step({children, strip, action}: StepProps) {
  return (
    <>
      <Page className="grow gap-3 px-4 py-3">{children}</Page>
      <View className="gap-2 border-t border-line bg-card px-4 py-3">
        {strip}
        <View className="flex-row gap-3">
          <PrinterButton />
          <View className="flex-1">{action}</View>
        </View>
      </View>
    </>
  );
}
