import {View} from 'react-native';
import {CARD} from '../../../components/Card';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';

export function Reference({reference, message}: {reference: string; message: string}) {
  const t = useText();
  return (
    <View role="status" className={`${CARD} items-center gap-2 p-5`}>
      <Txt look="caption" tone="muted">
        {t('privacy.reference')}
      </Txt>
      <Txt selectable look="display" tone="brandInk">
        {reference}
      </Txt>
      <Txt className="text-center">{message}</Txt>
    </View>
  );
}
