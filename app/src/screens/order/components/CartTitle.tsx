import {memo} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import type {OrderParts} from './parts';

interface CartTitleProps extends Pick<OrderParts, 'flow' | 'show'> {
  title: string;
  printable: boolean;
}

export const CartTitle = memo(function CartTitle({title, printable, flow, show}: CartTitleProps) {
  const t = useText();
  return (
    <View className="flex-row items-center py-1 pl-4 pr-2">
      <Tappable
        onPress={() => show({name: 'contact'})}
        className="min-h-12 flex-1 flex-row items-center gap-2">
        <Txt look="title" numberOfLines={1} className="shrink">
          {title}
        </Txt>
        <Icon name="pencil-outline" size={18} tone="muted" />
      </Tappable>
      <IconButton
        icon="printer-outline"
        tone="muted"
        label={t('print.bill')}
        disabled={!printable}
        onPress={flow.printBill}
      />
      <IconButton
        icon="cart-remove"
        tone="muted"
        label={t('order.startOver')}
        onPress={() => flow.open(null)}
      />
    </View>
  );
});
