import {addDays, can, formatDateTime, formatTime, LIMITS, type Shift} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Badge, RowCard, SectionTitle} from '../../components/Card';
import {Page, Screen} from '../../components/Screen';
import {Empty} from '../../components/States';
import {useTill} from '../../context/TillContext';
import {useOpenShift} from '../../hooks/useOpenShift';
import {useFiledRecords, useRecord, useRecords} from '../../hooks/useRecords';
import {useToday} from '../../hooks/useSalesOfDay';
import {useLanguage, useText} from '../../i18n/useText';
import {DayStepper} from '../sales/components/DayStepper';
import {CountSheet} from './components/CountSheet';
import {OpenShiftCard} from './components/OpenShiftCard';
import {RunningShift} from './components/RunningShift';
import {ShiftSheet} from './components/ShiftSheet';
import {ShiftVerdict} from './components/ShiftVerdict';

function ShiftRow({shift, onPress}: {shift: Shift; onPress: () => void}) {
  const t = useText();
  const {timeZone} = useTill().outlet;
  const terminal = useRecord('terminal', shift.terminalId);
  const cashier = useRecord('staff', shift.cashierId);
  const opened = formatDateTime(shift.openedAt, timeZone, useLanguage());
  return (
    <RowCard
      title={`${terminal?.name} · ${cashier?.name}`}
      subtitle={shift.closing ? `${opened} – ${formatTime(shift.closing.at, timeZone)}` : opened}
      onPress={onPress}>
      <View>
        {shift.closing ? (
          <ShiftVerdict brief shift={shift} />
        ) : (
          <Badge label={t('shift.running')} />
        )}
      </View>
    </RowCard>
  );
}

export default function ShiftScreen() {
  const t = useText();
  const {staff} = useTill();
  const today = useToday();
  const shift = useOpenShift();
  const [chosenDay, setDay] = useState<string | null>(null);
  const [countingId, setCountingId] = useState<string | null>(null);
  const [shownId, setShownId] = useState<string | null>(null);
  const day = chosenDay ?? today;
  const overseer = can(staff, ['reports']);
  const elsewhere = useRecords('shift').filter(({id}) => overseer && id !== shift?.id);
  const closed = useFiledRecords('shift', day)
    ?.filter(({cashierId, closing}) => overseer || [cashierId, closing?.by].includes(staff.id))
    .sort((a, b) => b.openedAt - a.openedAt);
  const kept = day >= addDays(today, -LIMITS.historyDays);
  const row = (other: Shift) => (
    <ShiftRow key={other.id} shift={other} onPress={() => setShownId(other.id)} />
  );

  return (
    <Screen title={t('view.Shift')}>
      <Page>
        {shift ? (
          <RunningShift shift={shift} onCount={() => setCountingId(shift.id)} />
        ) : (
          <OpenShiftCard />
        )}
        {elsewhere.length > 0 && <SectionTitle title={t('shift.otherTills')} />}
        {elsewhere.map(row)}
        <SectionTitle title={t('shift.past')} />
        <DayStepper day={day} today={today} onChange={setDay} />
        {closed?.map(row)}
        {closed?.length === 0 && (
          <Empty icon="history" message={t(kept ? 'shift.nonePast' : 'shift.inReports')} />
        )}
      </Page>
      {countingId && (
        <CountSheet
          shiftId={countingId}
          onCounted={() => setShownId(countingId)}
          onClose={() => setCountingId(null)}
        />
      )}
      {shownId && <ShiftSheet shiftId={shownId} onClose={() => setShownId(null)} />}
    </Screen>
  );
}
