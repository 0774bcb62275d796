import {formatQuantity, type ReportType, type Today} from '@pos/core';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chart} from '../../../components/charts/Chart';
import {StatCards} from '../../../components/charts/StatCards';
import {Txt} from '../../../components/Txt';
import {useLayout} from '../../../hooks/useLayout';
import {useLanguage, useText} from '../../../i18n/useText';
import {useOpenView} from '../../../navigations/view';
import {HEADLINES, statsOf} from '../../reports/statsOf';

const TOP_PRODUCTS = 5;

interface PanelProps {
  title: string;
  /** The report that says more. */
  type: ReportType;
  children: ReactNode;
}

function Panel({title, type, children}: PanelProps) {
  const t = useText();
  const openView = useOpenView();
  return (
    <View className={`grow p-1.5 ${useLayout().wide ? 'w-1/2' : 'w-full'}`}>
      <Card className="grow">
        <View className="-my-3 -mr-3 flex-row items-center">
          <Txt role="heading" aria-level={3} look="strong" className="flex-1">
            {title}
          </Txt>
          <IconButton
            icon="chevron-right"
            tone="muted"
            label={t('home.openReport', {report: t(`report.${type}`)})}
            onPress={() => openView('Reports', {screen: 'Report', params: {type, preset: 'today'}})}
          />
        </View>
        {children}
      </Card>
    </View>
  );
}

function LowStock({count, lowest}: Today['lowStock']) {
  const t = useText();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {lowest.map(({key, label, outlet, qtyMilli}) => (
        <View key={key} className="max-w-full rounded-xl bg-danger/10 px-3 py-1.5">
          <Txt look="small" tone="dangerInk" className="font-bold">
            {label}
          </Txt>
          <Txt look="small" tone="dangerInk" className="text-xs">
            {t('home.stockLeft', {quantity: formatQuantity(qtyMilli), outlet})}
          </Txt>
        </View>
      ))}
      {count > lowest.length && (
        <Txt look="small" tone="muted">
          {t('home.more', {count: count - lowest.length})}
        </Txt>
      )}
    </View>
  );
}

export function TodayCards({today, offline}: {today: Today; offline: boolean}) {
  const t = useText();
  const {outlets, lowStock} = today;
  const before = {label: t('range.yesterday'), totals: today.yesterday};
  // Half a day against a whole one is no percentage worth showing.
  const stats = statsOf(HEADLINES, today.totals, before, useLanguage(), offline).map(
    ({change, ...stat}) => stat,
  );
  const panels = [
    {type: 'hour', kind: 'line', title: t('home.byHour'), points: today.hours},
    {type: 'payment-type', kind: 'donut', title: t('home.tenders'), points: today.tenders},
    {
      type: 'outlet',
      kind: 'ranking',
      title: t('reports.outlets'),
      points: outlets.map(({key, label, total}) => ({key, label, value: total})),
    },
    {
      type: 'product',
      kind: 'ranking',
      title: t('home.topProducts'),
      points: today.products.slice(0, TOP_PRODUCTS),
    },
  ] as const;
  return (
    <View className="gap-3">
      <StatCards stats={stats} />
      <View className="-m-1.5 flex-row flex-wrap">
        {panels
          .filter(({type}) => type !== 'outlet' || outlets.length > 1)
          .map(({type, ...chart}) => (
            <Panel key={type} type={type} title={chart.title}>
              <Chart {...chart} previousLabel={before.label} />
            </Panel>
          ))}
        {lowStock.count > 0 && (
          <Panel type="stock-value" title={t('home.lowStock')}>
            <LowStock {...lowStock} />
          </Panel>
        )}
      </View>
    </View>
  );
}
