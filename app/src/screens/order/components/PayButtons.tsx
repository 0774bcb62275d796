import {memo, useLayoutEffect, useRef, type RefObject} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {useText} from '../../../i18n/useText';
import type {OrderFlow} from '../useOrderFlow';
import type {OrderParts} from './parts';

interface RowProps {
  flow: RefObject<OrderFlow>;
  payable: boolean;
  savable: boolean;
}

const Row = memo(function Row({flow, payable, savable}: RowProps) {
  const t = useText();
  return (
    <View className="flex-row gap-2">
      <Button
        kind="outline"
        label={t('common.save')}
        disabled={!savable}
        onPress={() => flow.current.save()}
      />
      <Button
        kind="success"
        label={t('order.exactCash')}
        disabled={!payable}
        onPress={() => flow.current.payExactCash()}
      />
      <Button
        className="flex-1"
        label={t('order.pay')}
        disabled={!payable}
        onPress={() => flow.current.pay()}
      />
    </View>
  );
});

/** The flow is new after every edit. Passing it by reference spares the buttons a redraw. */
export function PayButtons({cart, flow}: Pick<OrderParts, 'cart' | 'flow'>) {
  const latest = useRef(flow);
  useLayoutEffect(() => void (latest.current = flow));
  const payable = cart.lines.length > 0;
  return <Row flow={latest} payable={payable} savable={payable || cart.unsaved} />;
}
