import {formatDateTime, resolveMember, type InboxItem, type Intent} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {Card, IconTile} from '../../../components/Card';
import {Txt} from '../../../components/Txt';
import {useDevice} from '../../../context/DeviceContext';
import {useRecord} from '../../../hooks/useRecords';
import {useLanguage, useText} from '../../../i18n/useText';
import {useOpenView} from '../../../navigations/view';
import {newId} from '../../../utils/newId';
import {flagWording} from '../flagWording';
import {Sides, type Opened} from './Sides';

interface FlagCardProps {
  flag: InboxItem;
  /** Every open flag with the same code, this one included. */
  alike: InboxItem[];
  onOpen: (opened: Opened) => void;
  /** Resolves flags, together with the operations that put things right. */
  onResolve: (flags: InboxItem[], fix?: Intent[]) => unknown;
}

// These come in floods, one for each operation of a queue.
const SETTLED_TOGETHER = ['author_lost_access', 'future_date', 'shift_unknown'];

/** What the app can do about a flag, beyond letting it stand. */
function useFix({flag, onOpen, onResolve}: FlagCardProps): ButtonProps | undefined {
  const t = useText();
  const openView = useOpenView();
  const {store} = useDevice();
  const [id] = useState(newId);
  const [, secondSale] = flag.sales;
  const stillOpen = flag.shifts.filter(shift => !shift.closing);
  const spareShift = stillOpen.find(
    shift => store.get('shift', shift.id)?.deviceId !== store.options.deviceId,
  );
  const member = resolveMember(store, useRecord('member', String(flag.values.memberId))?.id ?? '');

  if (flag.code === 'line_sold_twice' && secondSale) {
    const onPress = () => onOpen({sheet: 'refund', id: secondSale.id, flag});
    return {label: t('inbox.refundDoubled'), onPress};
  }
  if (flag.code === 'shift_opened_twice' && stillOpen.length > 1 && spareShift) {
    const onPress = () => onOpen({sheet: 'shift', id: spareShift.id});
    return {label: t('inbox.closeShift'), onPress};
  }
  if (flag.code === 'points_overspent' && member && member.points < 0) {
    const data = {memberId: member.id, delta: -member.points, reason: t('inbox.writeOffReason')};
    const onPress = () => onResolve([flag], [{id, kind: 'points.adjust', data}]);
    return {label: t('inbox.writeOff', {points: data.delta}), onPress};
  }
  if (flag.code === 'erasure_overdue')
    return {label: t('inbox.openRequests'), onPress: () => openView('DataRequests')};
  return undefined;
}

export function FlagCard(props: FlagCardProps) {
  const {flag, alike, onOpen, onResolve} = props;
  const t = useText();
  const language = useLanguage();
  const {store} = useDevice();
  const outlet = useRecord('outlet', flag.outletId);
  const {title, story, settle} = flagWording(flag, store, language);
  const fix = useFix(props);
  return (
    <Card role="group" aria-label={title}>
      <View className="flex-row items-center gap-3">
        <IconTile icon="flag-outline" accent="warning" />
        <View className="flex-1 gap-0.5">
          <Txt look="strong">{title}</Txt>
          {outlet && (
            <Txt look="small" tone="muted">
              {outlet.name} · {formatDateTime(flag.at, outlet.timeZone, language)}
            </Txt>
          )}
        </View>
      </View>
      <Txt>{story}</Txt>
      <Sides flag={flag} onOpen={onOpen} />
      <View className="flex-row flex-wrap justify-end gap-2">
        {alike.length > 1 && SETTLED_TOGETHER.includes(flag.code) && (
          <Button
            kind="outline"
            className="grow"
            label={t('inbox.settleAll', {count: alike.length})}
            onPress={() => onResolve(alike)}
          />
        )}
        <Button
          kind={fix ? 'outline' : 'solid'}
          className="grow"
          label={settle}
          onPress={() => onResolve([flag])}
        />
        {fix && <Button className="grow" {...fix} />}
      </View>
    </Card>
  );
}
