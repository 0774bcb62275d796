import {formatPhone, groupThousands, type Member} from '@pos/core';
import {RowCard} from '../../../components/Card';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';

export function MemberRow({member, onPress}: {member: Member; onPress: () => void}) {
  const t = useText();
  return (
    <RowCard
      icon="account-outline"
      title={member.name}
      subtitle={formatPhone(member.phone)}
      onPress={onPress}>
      <Txt look="money" tone={member.points < 0 ? 'dangerInk' : 'brandInk'}>
        {t('members.points', {points: groupThousands(member.points)})}
      </Txt>
    </RowCard>
  );
}
