import type {Language} from '@pos/core';
import {Fragment} from 'react';
import {Card, RowCard} from '../../components/Card';
import {Segmented, type Option} from '../../components/Chips';
import {Page, Screen} from '../../components/Screen';
import {Toggle} from '../../components/Toggle';
import {Txt} from '../../components/Txt';
import {useTheme} from '../../context/ThemeContext';
import {useAppDispatch} from '../../features/hooks';
import {preferenceChanged} from '../../features/preferences';
import {useLanguage, useText} from '../../i18n/useText';
import {useOpenView} from '../../navigations/view';
import {useViews} from '../../navigations/views';

const GROUPS = ['business', 'device', 'account'] as const;
const LANGUAGES: Option<Language>[] = [
  {value: 'id', label: 'Bahasa Indonesia'},
  {value: 'en', label: 'English'},
];

const GroupTitle = ({title}: {title: string}) => (
  <Txt role="heading" aria-level={2} look="caption" tone="muted" className="mt-2 px-1">
    {title}
  </Txt>
);

export default function SettingsScreen() {
  const t = useText();
  const dispatch = useAppDispatch();
  const openView = useOpenView();
  const views = useViews();
  return (
    <Screen title={t('view.Settings')}>
      <Page>
        <GroupTitle title={t('settings.appearance')} />
        <Card>
          <Toggle
            label={t('settings.darkMode')}
            value={useTheme().dark}
            onChange={dark => dispatch(preferenceChanged({dark}))}
          />
          <Segmented
            label={t('settings.language')}
            options={LANGUAGES}
            value={useLanguage()}
            onChange={language => dispatch(preferenceChanged({language}))}
          />
        </Card>
        {GROUPS.filter(group => views.some(view => view.place === group)).map(group => (
          <Fragment key={group}>
            <GroupTitle title={t(`settings.${group}`)} />
            {views
              .filter(view => view.place === group)
              .map(({name, title, icon}) => (
                <RowCard key={name} icon={icon} title={t(title)} onPress={() => openView(name)} />
              ))}
          </Fragment>
        ))}
      </Page>
    </Screen>
  );
}
