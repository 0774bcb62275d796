import {layoutOf, PERIODS, presetRange, type DayRange, type Period} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Segmented} from '../../components/Chips';
import {Screen} from '../../components/Screen';
import {useToday} from '../../hooks/useSalesOfDay';
import {useText} from '../../i18n/useText';
import type {ReportProps} from '../../navigations/reports/ReportStack';
import {OutletPicker} from './components/OutletPicker';
import {RangePicker} from './components/RangePicker';
import {ReportPicker} from './components/ReportPicker';
import {ReportView, WIDE_COLUMN} from './components/ReportView';

export function ReportsScreen({route, navigation}: ReportProps<'Report'>) {
  const t = useText();
  const today = useToday();
  const {type = 'day', preset = 'last30'} = route.params ?? {};
  const [custom, setCustom] = useState<DayRange>({from: today, to: today});
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const [period, setPeriod] = useState<Period>('week');
  const range = preset === 'custom' ? custom : presetRange(preset, today);
  const request = {...range, period, outlets: outletIds.join() || undefined};

  return (
    <Screen title={t('view.Reports')}>
      <View className="border-b border-line">
        <View className={`${WIDE_COLUMN} gap-2 py-3`}>
          <View className="flex-row gap-2">
            <ReportPicker value={type} onChange={next => navigation.setParams({type: next})} />
            <OutletPicker value={outletIds} onChange={setOutletIds} />
          </View>
          {!layoutOf(type).timeless && (
            <RangePicker
              preset={preset}
              range={range}
              onChange={(next, days) => {
                setCustom(days);
                navigation.setParams({preset: next});
              }}
            />
          )}
        </View>
      </View>
      <ReportView
        key={JSON.stringify([type, request])}
        type={type}
        request={request}
        title={t(`report.${type}`)}>
        {type === 'period' && (
          <Segmented
            label={t('report.period')}
            options={PERIODS.map(value => ({value, label: t(`period.${value}`)}))}
            value={period}
            onChange={setPeriod}
          />
        )}
      </ReportView>
    </Screen>
  );
}
