import {DAY_MS, formatDateTime, MINUTE_MS, purgeTime} from '@pos/core';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Txt} from '../../../components/Txt';
import {useTill} from '../../../context/TillContext';
import {useNow} from '../../../hooks/useNow';
import {useLanguage, useText} from '../../../i18n/useText';

function Countdown({purgeAt}: {purgeAt: number}) {
  const t = useText();
  const when = formatDateTime(purgeAt, useTill().outlet.timeZone, useLanguage());
  const days = Math.round((purgeAt - useNow(MINUTE_MS)) / DAY_MS);
  return (
    <View className="flex-row items-center justify-center gap-2 bg-danger px-4 py-2">
      <Icon name="timer-sand" size={18} tone="white" />
      <Txt look="small" tone="white" className="shrink font-bold">
        {days > 1 ? t('privacy.countdown', {days, when}) : t('privacy.countdownLastDay', {when})}
      </Txt>
    </View>
  );
}

/** Under the header of every screen while the business waits to be deleted. It never wipes anything. */
export function DeletionBanner() {
  const {deletionRequestedAt} = useTill().business;
  return deletionRequestedAt === null ? null : (
    <Countdown purgeAt={purgeTime(deletionRequestedAt)} />
  );
}
