import {formatQuantity, LIMITS} from '@pos/core';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Segmented} from '../../../components/Chips';
import {Input} from '../../../components/Input';
import {Txt} from '../../../components/Txt';
import type {DraftLine} from '../../../features/stockDrafts';
import {useText} from '../../../i18n/useText';
import {stockAfter, type FormKind, type ReadLine} from '../forms';
import {useTitle} from '../items';

interface Props {
  kind: FormKind;
  read: ReadLine;
  cost: string;
  onHand: number;
  showErrors: boolean;
  autoFocus: boolean;
  onChange: (changes: Partial<DraftLine>) => void;
  onCost: (typed: string) => void;
  onRemove: () => void;
}

export function LineCard({
  kind,
  read,
  cost,
  onHand,
  showErrors,
  autoFocus,
  onChange,
  onCost,
  onRemove,
}: Props) {
  const t = useText();
  const name = useTitle(read);
  const {line, errors} = read;
  const errorOf = (part: keyof typeof errors) =>
    showErrors && errors[part] ? t(errors[part]) : undefined;
  const after = errors.quantity ? null : stockAfter(kind, read, onHand);
  const quantity = formatQuantity(onHand);
  return (
    <Card role="group" aria-label={name}>
      <View className="-mr-2 -mt-1 flex-row items-center gap-2">
        <View className="flex-1">
          <Txt look="strong">{name}</Txt>
          <Txt look="small" tone="muted">
            {after === null
              ? t('stock.now', {quantity})
              : t('stock.after', {quantity, after: formatQuantity(after)})}
          </Txt>
          {after !== null && after < Math.min(0, onHand) && (
            <Txt look="small" tone="warningInk">
              {t('stock.goesNegative')}
            </Txt>
          )}
        </View>
        <IconButton
          icon="close"
          tone="muted"
          label={t('stock.removeLine', {name})}
          onPress={onRemove}
        />
      </View>
      {kind === 'adjust' && (
        <Segmented
          label={t('stock.direction')}
          options={[
            {value: false, label: t('stock.takeOut')},
            {value: true, label: t('stock.putIn')},
          ]}
          value={line.adds}
          onChange={adds => onChange({adds})}
        />
      )}
      <View className="flex-row gap-3">
        <Input
          label={t(kind === 'take' ? 'stock.count' : 'stock.quantity')}
          className="flex-[2]"
          inputMode="decimal"
          autoFocus={autoFocus}
          value={line.quantity}
          error={errorOf('quantity')}
          onChangeText={typed => onChange({quantity: typed})}
        />
        {kind === 'purchase' && (
          <Input
            money
            label={t('stock.unitCost')}
            className="flex-[3]"
            value={cost}
            hint={cost === '' ? t('stock.noCost') : undefined}
            error={errorOf('cost')}
            onChangeText={onCost}
          />
        )}
        {kind === 'adjust' && (
          <Input
            label={t('stock.reason')}
            className="flex-[3]"
            maxLength={LIMITS.name}
            value={line.reason}
            error={errorOf('reason')}
            onChangeText={reason => onChange({reason})}
          />
        )}
      </View>
    </Card>
  );
}
