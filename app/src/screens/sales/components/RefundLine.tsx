import {
  formatQuantity,
  formatRupiah,
  lineTitle,
  ONE_UNIT,
  parseQuantity,
  type SaleLine,
} from '@pos/core';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Input} from '../../../components/Input';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';

/** The typed quantity, or null when it is none that can be refunded. Blank is 0. */
export function quantityToRefund(typed: string, left: SaleLine): number | null {
  const qtyMilli = typed.trim() === '' ? 0 : parseQuantity(typed);
  return qtyMilli === null || qtyMilli < 0 || qtyMilli > left.qtyMilli ? null : qtyMilli;
}

interface RefundLineProps {
  /** What is left of the line. */
  line: SaleLine;
  typed: string;
  onChange: (typed: string) => void;
}

export function RefundLine({line, typed, onChange}: RefundLineProps) {
  const t = useText();
  const name = lineTitle(line);
  const left = formatQuantity(line.qtyMilli);
  const qtyMilli = quantityToRefund(typed, line);
  const step = (byMilli: number) =>
    onChange(formatQuantity(Math.max(0, Math.min(line.qtyMilli, (qtyMilli ?? 0) + byMilli))));
  return (
    <Card role="group" aria-label={name} className="gap-1 py-3">
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="min-w-[112px] flex-1">
          <Txt look="strong">{name}</Txt>
          <Txt look="small" tone="muted">
            {t('refund.left', {quantity: left, amount: formatRupiah(line.total)})}
          </Txt>
        </View>
        <View className="flex-row items-end gap-1.5">
          <IconButton
            icon="minus"
            tone="brandInk"
            className="mb-0.5 bg-brand/10"
            label={t('refund.fewer')}
            disabled={qtyMilli === 0}
            onPress={() => step(-ONE_UNIT)}
          />
          <Input
            label={t('refund.quantity')}
            className="w-[84px]"
            inputMode="decimal"
            selectTextOnFocus
            value={typed}
            onChangeText={onChange}
          />
          <IconButton
            icon="plus"
            tone="brandInk"
            className="mb-0.5 bg-brand/10"
            label={t('refund.more')}
            disabled={qtyMilli === line.qtyMilli}
            onPress={() => step(ONE_UNIT)}
          />
        </View>
      </View>
      {qtyMilli === null && (
        <Txt role="alert" look="small" tone="dangerInk">
          {t('refund.badQuantity', {quantity: left})}
        </Txt>
      )}
    </Card>
  );
}
