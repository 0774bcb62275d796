import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useBackButton} from '../../../platform/backButton';

/** The cart on a phone. It is not a modal, since its own sheets open over it. */
export function CartSheet({onClose, children}: {onClose: () => void; children: ReactNode}) {
  const t = useText();
  useBackButton(onClose);
  return (
    <View className="flex-1">
      <Tappable onPress={onClose} className="min-h-12 flex-row items-center justify-center gap-1">
        <Icon name="chevron-down" tone="brandInk" />
        <Txt look="strong" tone="brandInk">
          {t('order.addItems')}
        </Txt>
      </Tappable>
      <View className="flex-1 overflow-hidden rounded-t-[30px] border-t border-line bg-card">
        {children}
      </View>
    </View>
  );
}
