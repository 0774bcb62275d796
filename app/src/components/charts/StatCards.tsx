import {formatPercent} from '@pos/core';
import {View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {Icon, type IconName} from '../Icon';
import {Txt} from '../Txt';

export interface Stat {
  title: string;
  icon: IconName;
  value: string;
  /** What the figure is set against. */
  note?: string;
  /** In basis points. */
  change?: number | null;
}

/** A rise or a fall, given in basis points. */
export function Change({change}: {change: number}) {
  const size = formatPercent(Math.round(Math.abs(change) / 10) * 10);
  return (
    <Txt
      look="small"
      tone={change > 0 ? 'successInk' : change < 0 ? 'dangerInk' : 'muted'}
      className="text-xs font-bold">
      {change === 0 ? size : `${change > 0 ? '▲' : '▼'} ${size}`}
    </Txt>
  );
}

export function StatCards({stats}: {stats: Stat[]}) {
  const inOneRow = useLayout().wide || stats.length === 1;
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {stats.map(({title, icon, value, note, change}) => (
        <View key={title} className={`grow p-1.5 ${inOneRow ? 'basis-1/4' : 'basis-1/2'}`}>
          <View
            role="group"
            aria-label={title}
            className="grow overflow-hidden rounded-[20px] border border-line bg-card">
            <View className="flex-row items-center gap-2 px-3 pt-3">
              <View className="h-8 w-8 items-center justify-center rounded-[10px] bg-brand/10">
                <Icon name={icon} size={18} tone="brandInk" />
              </View>
              <Txt look="caption" tone="muted" className="flex-1">
                {title}
              </Txt>
            </View>
            <Txt
              look={value.length > (inOneRow ? 14 : 12) ? 'money' : 'title'}
              className="px-1 py-3 text-center leading-7">
              {value}
            </Txt>
            {note !== undefined && (
              <View
                className={`grow items-center justify-center gap-x-2 bg-page/60 p-2 ${inOneRow ? 'flex-row flex-wrap content-center' : ''}`}>
                {typeof change === 'number' && <Change change={change} />}
                <Txt look="small" tone="muted" className="shrink text-center text-xs">
                  {note}
                </Txt>
              </View>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
