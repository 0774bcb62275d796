import {can} from '@pos/core';
import {Banner} from '../../../components/Card';
import {Failed, Loading} from '../../../components/States';
import {Txt} from '../../../components/Txt';
import {useTill} from '../../../context/TillContext';
import {useRecords} from '../../../hooks/useRecords';
import {useOverview} from '../../../hooks/useReports';
import {useText} from '../../../i18n/useText';
import {InboxNotice} from '../../sync/components/InboxNotice';
import {FirstSaleGuide} from './FirstSaleGuide';
import {SilentTills} from './SilentTills';
import {TodayCards} from './TodayCards';

/** Today across the person's outlets, or until the first sale a guide to making it. */
export function Dashboard() {
  const t = useText();
  const {staff, outlet} = useTill();
  const hasProducts = useRecords('product').length > 0;
  const {data, error, offline, incomplete, retry} = useOverview();

  const isOwner = can(staff, ['manage']);
  const isNew = isOwner && !(data?.everSold ?? hasProducts);
  const figures = () => {
    if (error) return <Failed error={error} onRetry={retry} />;
    if (!data) return <Loading />;
    return (
      <>
        <Txt look="caption" tone="brandInk">
          {data.outlets.length === 1
            ? t('home.todayAt', {outlet: data.outlets[0]?.label ?? ''})
            : t('home.todayEverywhere')}
        </Txt>
        {offline && <Banner accent="warning" message={t('home.offline', {outlet: outlet.name})} />}
        {incomplete && <Banner accent="warning" message={t('reports.incomplete')} />}
        <TodayCards today={data} offline={offline} />
      </>
    );
  };
  return (
    <>
      {isOwner && <InboxNotice />}
      {data?.silentTills?.length ? <SilentTills tills={data.silentTills} /> : null}
      {isNew ? <FirstSaleGuide hasProducts={hasProducts} /> : figures()}
    </>
  );
}
