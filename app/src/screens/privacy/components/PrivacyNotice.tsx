import {Fragment} from 'react';
import {SectionTitle} from '../../../components/Card';
import {useText} from '../../../i18n/useText';
import {Facts} from './Facts';

const SECTIONS = {
  stored: {
    members: 'card-account-details-outline',
    guests: 'moped-outline',
    staff: 'badge-account-outline',
    business: 'storefront-outline',
  },
  kept: {where: 'lock-outline', time: 'calendar-clock-outline', others: 'share-variant-outline'},
  deleting: {
    customer: 'account-remove-outline',
    account: 'account-cancel-outline',
    owner: 'store-remove-outline',
    remains: 'format-list-bulleted',
  },
} as const;

type Section = keyof typeof SECTIONS;
type Topic = {[S in Section]: keyof (typeof SECTIONS)[S]}[Section];

export function PrivacyNotice() {
  const t = useText();
  return (Object.keys(SECTIONS) as Section[]).map(section => (
    <Fragment key={section}>
      <SectionTitle title={t(`notice.${section}`)} />
      <Facts
        facts={Object.entries(SECTIONS[section]).map(([topic, icon]) => ({
          icon,
          title: t(`notice.${topic as Topic}.title`),
          body: t(`notice.${topic as Topic}.body`),
        }))}
      />
    </Fragment>
  ));
}
