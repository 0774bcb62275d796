import {formatRupiah, QRIS_LIFE_MS, type DynamicQris} from '@pos/core';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Banner} from '../../../components/Card';
import {Txt} from '../../../components/Txt';
import {useNow} from '../../../hooks/useNow';
import {useSyncStatus} from '../../../hooks/useSync';
import {useText} from '../../../i18n/useText';
import {Code} from './Code';
import {Step} from './Step';

/** A dynamic code and its countdown. The server, not this clock, ends it. */
export function LiveCode({code, onCancel}: {code: DynamicQris; onCancel: () => unknown}) {
  const t = useText();
  const offline = useSyncStatus().state === 'offline';
  const seconds = Math.ceil(Math.min(code.expiresAt - useNow(1000), QRIS_LIFE_MS) / 1000);
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Step action={<Button kind="outline" label={t('qris.cancel')} onPress={onCancel} />}>
      {code.standIn && <Banner accent="brand" message={t('qris.standIn')} />}
      {offline && <Banner accent="warning" message={t('qris.cannotHear')} />}
      <View className="grow items-center justify-center gap-3">
        {seconds > 0 && <Code payload={code.payload} label={t('qris.dynamicCode')} />}
        <Txt look="strong" className="text-center">
          {seconds > 0 ? t('qris.waiting', {amount: formatRupiah(code.amount)}) : t('qris.timeUp')}
        </Txt>
        {seconds > 0 && (
          <Txt role="timer" tone={seconds < 60 ? 'dangerInk' : 'muted'}>
            {t('qris.expiresIn', {time})}
          </Txt>
        )}
      </View>
    </Step>
  );
}
