import {RowCard} from '../../../components/Card';
import {useInbox} from '../../../hooks/useInbox';
import {useText} from '../../../i18n/useText';
import {useOpenView} from '../../../navigations/view';

/** Leads the owner to the inbox, when something is in it. */
export function InboxNotice() {
  const t = useText();
  const openView = useOpenView();
  const count = useInbox().data?.total ?? 0;
  if (count === 0) return null;
  return (
    <RowCard
      icon="flag-outline"
      accent="warning"
      title={t('inbox.notice', {count})}
      subtitle={t('inbox.noticeBody')}
      onPress={() => openView('Inbox')}
    />
  );
}
