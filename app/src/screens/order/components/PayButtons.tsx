import {memo} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {useText} from '../../../i18n/useText';
import type {OrderFlow} from '../useOrderFlow';

interface PayButtonsProps {
  flow: OrderFlow;
  payable: boolean;
  savable: boolean;
}

export const PayButtons = memo(function PayButtons({flow, payable, savable}: PayButtonsProps) {
  const t = useText();
  return (
    <View className="flex-row gap-2">
      <Button kind="outline" label={t('common.save')} disabled={!savable} onPress={flow.save} />
      <Button
        kind="success"
        label={t('order.exactCash')}
        disabled={!payable}
        onPress={flow.payExactCash}
      />
      <Button className="flex-1" label={t('order.pay')} disabled={!payable} onPress={flow.pay} />
    </View>
  );
});
