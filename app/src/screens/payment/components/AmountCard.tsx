import {formatRupiah, type Bill} from '@pos/core';
import {View} from 'react-native';
import {CARD} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';

function Link({icon, label, onPress}: {icon: IconName; label: string; onPress: () => void}) {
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
  onDetails?: () => void;
  onSplit?: () => void;
}

export function AmountCard({bill, onDetails, onSplit}: AmountCardProps) {
  const t = useText();
  const label = t(bill.payments.length > 0 ? 'payment.left' : 'payment.due');
  return (
    <View className={CARD}>
      <View role="group" aria-label={label} className="items-center px-4 pb-1.5 pt-2.5">
        <Txt look="caption" tone="muted">
          {label}
        </Txt>
        <Txt look="display">{formatRupiah(bill.due)}</Txt>
      </View>
      {(onDetails ?? onSplit) && (
        <View className="flex-row border-t border-line">
          {onDetails && (
            <Link icon="receipt-text-outline" label={t('payment.details')} onPress={onDetails} />
          )}
          {onSplit && <Link icon="call-split" label={t('split.title')} onPress={onSplit} />}
        </View>
      )}
    </View>
  );
}
