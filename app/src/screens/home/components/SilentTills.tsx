import {formatDateTime, type SilentTill} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card, IconTile} from '../../../components/Card';
import {Txt} from '../../../components/Txt';
import {useRecord} from '../../../hooks/useRecords';
import {useLanguage, useText} from '../../../i18n/useText';

const SHOWN_AT_FIRST = 3;

function Silence({till}: {till: SilentTill}) {
  const t = useText();
  const outlet = useRecord('outlet', till.outletId);
  const terminal = useRecord('terminal', till.terminalId);
  const when = formatDateTime(till.lastContactAt, outlet?.timeZone ?? 'WIB', useLanguage());
  return (
    <View>
      <Txt className="font-bold">{`${terminal?.name ?? ''} · ${outlet?.name ?? ''}`}</Txt>
      <Txt look="small" tone="muted">
        {t(till.pending > 0 ? 'home.lastContactPending' : 'home.lastContact', {
          when,
          pending: till.pending,
        })}
      </Txt>
    </View>
  );
}

/** So that a till's silence is never read as no sales. */
export function SilentTills({tills}: {tills: SilentTill[]}) {
  const t = useText();
  const [all, setAll] = useState(false);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon="cloud-alert-outline" accent="warning" />
        <Txt look="strong" tone="warningInk" className="flex-1">
          {t('home.silent')}
        </Txt>
      </View>
      {tills.slice(0, all ? undefined : SHOWN_AT_FIRST).map(till => (
        <Silence key={till.id} till={till} />
      ))}
      {!all && tills.length > SHOWN_AT_FIRST && (
        <Button
          kind="quiet"
          label={t('home.more', {count: tills.length - SHOWN_AT_FIRST})}
          onPress={() => setAll(true)}
        />
      )}
    </Card>
  );
}
