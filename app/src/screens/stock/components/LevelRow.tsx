import {formatQuantity, stockState, type CatalogueItem, type StockState} from '@pos/core';
import {View} from 'react-native';
import {CARD} from '../../../components/Card';
import {Tappable} from '../../../components/Tappable';
import {Txt, type Tone} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {titleOf} from '../items';

export const STATE_LOOKS: Record<StockState, {stripe: string; tone: Tone}> = {
  ok: {stripe: 'bg-successInk', tone: 'ink'},
  low: {stripe: 'bg-warningInk', tone: 'warningInk'},
  out: {stripe: 'bg-dangerInk', tone: 'dangerInk'},
  negative: {stripe: 'bg-dangerInk', tone: 'dangerInk'},
};

interface Props {
  item: CatalogueItem;
  qtyMilli: number;
  onPress: () => void;
}

export function LevelRow({item, qtyMilli, onPress}: Props) {
  const t = useText();
  const state = stockState(qtyMilli);
  const {stripe, tone} = STATE_LOOKS[state];
  const details = [
    state !== 'ok' && t(`stock.state.${state}`),
    item.variant.sku ?? item.product.sku,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Tappable
      onPress={onPress}
      className={`${CARD} min-h-16 flex-row items-center gap-3 px-4 py-3`}>
      <View className={`h-6 w-1 rounded-sm ${stripe}`} />
      <View className="flex-1">
        <Txt look="strong">{titleOf(item)}</Txt>
        {details !== '' && (
          <Txt look="small" tone="muted">
            {details}
          </Txt>
        )}
      </View>
      <Txt look="title" tone={tone}>
        {formatQuantity(qtyMilli)}
      </Txt>
    </Tappable>
  );
}
