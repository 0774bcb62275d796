import {
  businessDay,
  formatDay,
  formatPhone,
  formatRupiah,
  groupThousands,
  LOYALTY_ID,
  type Member,
} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Button, IconButton} from '../../components/Button';
import {Banner, Card, FigureRow, IconTile, SectionTitle} from '../../components/Card';
import {Page, Screen} from '../../components/Screen';
import {Empty} from '../../components/States';
import {Txt} from '../../components/Txt';
import {useTill} from '../../context/TillContext';
import {useMember} from '../../hooks/useMember';
import {useRecord, useRecords} from '../../hooks/useRecords';
import {useSyncStatus} from '../../hooks/useSync';
import {useLanguage, useText} from '../../i18n/useText';
import type {MemberProps} from '../../navigations/members/MembersStack';
import {IssueVouchersForm} from '../offers/components/IssueVouchersForm';
import {VoucherRow} from '../offers/components/VoucherRow';
import {RequestErasureButton} from '../privacy/components/RequestErasureButton';
import {AdjustPointsForm} from './components/AdjustPointsForm';
import {MemberForm} from './components/MemberForm';
import {PointHistory} from './components/PointHistory';

function Details({member}: {member: Member}) {
  const t = useText();
  const joined = formatDay(businessDay(member.joinedAt, useTill().outlet), useLanguage());
  const [form, setForm] = useState<'edit' | 'adjust' | 'voucher' | null>(null);
  const redeemValue = useRecord('loyalty', LOYALTY_ID)?.redeemValue ?? 0;
  const vouchers = useRecords('voucher').filter(({memberId}) => memberId === member.id);
  const {state, pending} = useSyncStatus();
  const close = () => setForm(null);

  return (
    <Page>
      <Card>
        <View className="flex-row items-center gap-3">
          <IconTile icon="account-outline" />
          <View className="flex-1">
            <Txt look="title">{member.name}</Txt>
            <Txt tone="muted">{formatPhone(member.phone)}</Txt>
            <Txt look="small" tone="muted">
              {t('members.since', {day: joined})}
            </Txt>
          </View>
          <IconButton
            icon="pencil-outline"
            tone="brandInk"
            label={t('members.edit')}
            onPress={() => setForm('edit')}
          />
        </View>
        <FigureRow
          strong
          label={t('members.balance')}
          value={groupThousands(member.points)}
          tone={member.points < 0 ? 'dangerInk' : 'ink'}
        />
        {redeemValue > 0 && member.points > 0 && (
          <FigureRow label={t('members.worth')} value={formatRupiah(member.points * redeemValue)} />
        )}
        {member.points < 0 && <Banner accent="warning" message={t('members.overspent')} />}
        <View className="flex-row gap-3">
          <Button
            kind="tinted"
            className="flex-1"
            label={t('members.adjust')}
            onPress={() => setForm('adjust')}
          />
          <Button
            kind="tinted"
            className="flex-1"
            label={t('members.giveVoucher')}
            onPress={() => setForm('voucher')}
          />
        </View>
      </Card>
      {vouchers.length > 0 && <SectionTitle title={t('offers.vouchers')} />}
      {vouchers.map(voucher => (
        <VoucherRow key={voucher.id} voucher={voucher} />
      ))}
      <SectionTitle title={t('members.history')} />
      {pending > 0 && state !== 'offline' ? (
        <Txt tone="muted">{t('members.historyWaits')}</Txt>
      ) : (
        // The ledger is on the server, so it is read again whenever it may have changed.
        <PointHistory key={`${member.points} ${state}`} memberId={member.id} />
      )}
      <RequestErasureButton name={member.name} phone={member.phone} />
      {form === 'edit' && <MemberForm member={member} onSaved={close} onClose={close} />}
      {form === 'adjust' && <AdjustPointsForm member={member} onClose={close} />}
      {form === 'voucher' && (
        <IssueVouchersForm memberId={member.id} onIssued={close} onClose={close} />
      )}
    </Page>
  );
}

export function MemberScreen({route}: MemberProps<'Member'>) {
  const t = useText();
  const member = useMember(route.params.memberId);
  return (
    <Screen back title={t('order.member')}>
      {member ? (
        <Details member={member} />
      ) : (
        <Empty icon="account-off-outline" message={t('error.member_erased')} />
      )}
    </Screen>
  );
}
