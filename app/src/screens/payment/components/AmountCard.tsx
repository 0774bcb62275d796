import {formatRupiah, type Bill} from '@pos/core';
import {useWindowDimensions, View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Badge, CARD} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';

/** On a shorter screen the links become icons, which leaves the room to the keypad. */
const ROOM_FOR_LINKS = 700;

interface Action {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Link({icon, label, onPress}: Action) {
  return (
    <Tappable
      onPress={onPress}
      className="min-h-12 flex-1 flex-row items-center justify-center gap-2">
      <Icon name={icon} size={18} tone="brandInk" />
      <Txt look="small" tone="brandInk" className="shrink font-bold">
        {label}
      </Txt>
    </Tappable>
  );
}

interface AmountCardProps {
  bill: Bill;
  billCount: number;
  onDetails?: () => void;
  onSplit?: () => void;
}

export function AmountCard({bill, billCount, onDetails, onSplit}: AmountCardProps) {
  const t = useText();
  const short = useWindowDimensions().height < ROOM_FOR_LINKS;
  const label = t(bill.payments.length > 0 ? 'payment.left' : 'payment.due');
  const details =
    onDetails &&
    ({icon: 'receipt-text-outline', label: t('payment.details'), onPress: onDetails} as const);
  const split =
    onSplit && ({icon: 'call-split', label: t('split.title'), onPress: onSplit} as const);
  const corner = (action?: Action) =>
    short && <View className="w-12">{action && <IconButton tone="brandInk" {...action} />}</View>;
  return (
    <View className={CARD}>
      {billCount > 1 && !short && (
        <View className="absolute left-2 top-2">
          <Badge label={`${bill.index + 1}/${billCount}`} />
        </View>
      )}
      <View className="flex-row items-center">
        {corner(details)}
        <View role="group" aria-label={label} className="flex-1 items-center pb-1.5 pt-2.5">
          <Txt look="caption" tone="muted">
            {label}
          </Txt>
          <Txt look="display">{formatRupiah(bill.due)}</Txt>
        </View>
        {corner(split)}
      </View>
      {!short && (details ?? split) && (
        <View className="flex-row border-t border-line">
          {details && <Link {...details} />}
          {split && <Link {...split} />}
        </View>
      )}
    </View>
  );
}
