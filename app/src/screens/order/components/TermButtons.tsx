import type {Terms} from '@pos/core';
import {memo} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {usePriceLevels} from '../../../hooks/useCatalogue';
import {useMember} from '../../../hooks/useMember';
import {useText} from '../../../i18n/useText';
import type {ShowDialog} from '../dialogs';

interface TermButtonProps {
  icon: IconName;
  label: string;
  /** Shown in place of the label. */
  chosen: string | undefined;
  disabled: boolean;
  onPress: () => void;
}

function TermButton({icon, label, chosen, ...props}: TermButtonProps) {
  const tone = chosen ? 'brandInk' : 'chipInk';
  return (
    <Tappable
      aria-label={chosen ? `${label}: ${chosen}` : label}
      className={`min-h-[52px] flex-1 items-center justify-center rounded-xl px-1.5 ${chosen ? 'bg-brand/10' : 'bg-chip'}`}
      {...props}>
      <Icon name={icon} size={20} tone={tone} />
      <Txt look="small" tone={tone} numberOfLines={1} className="max-w-full font-bold">
        {chosen ?? label}
      </Txt>
    </Tappable>
  );
}

interface TermButtonsProps extends Pick<
  Terms,
  'memberId' | 'priceLevelId' | 'promotion' | 'voucher'
> {
  locked: boolean;
  show: ShowDialog;
}

export const TermButtons = memo(function TermButtons(props: TermButtonsProps) {
  const {memberId, priceLevelId, promotion, voucher, locked, show} = props;
  const t = useText();
  const member = useMember(memberId);
  const levels = usePriceLevels();
  return (
    <View className="flex-row gap-2">
      <TermButton
        icon="account-outline"
        label={t('order.member')}
        chosen={member?.name}
        disabled={locked}
        onPress={() => show({name: 'member'})}
      />
      <TermButton
        icon="ticket-percent-outline"
        label={t('money.discount')}
        chosen={[promotion?.name, voucher?.name].filter(Boolean).join(' + ') || undefined}
        disabled={locked}
        onPress={() => show({name: 'offers'})}
      />
      {levels.length > 1 && (
        <TermButton
          icon="tag-outline"
          label={t('order.priceLevel')}
          chosen={levels.find(level => level.id === priceLevelId)?.name}
          disabled={locked}
          onPress={() => show({name: 'level'})}
        />
      )}
    </View>
  );
});
