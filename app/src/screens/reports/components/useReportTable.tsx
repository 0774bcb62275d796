import {
  changeBetween,
  formatCell,
  sum,
  type Column,
  type ReportReply,
  type ReportRow,
  type Sorting,
} from '@pos/core';
import {useRef, useState} from 'react';
import {Pressable, ScrollView, useWindowDimensions, View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Change} from '../../../components/charts/StatCards';
import {Icon} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useLayout} from '../../../hooks/useLayout';
import {useLanguage, useText} from '../../../i18n/useText';
import {isFigure, type TitledColumn} from '../columns';

const [LETTER_WIDTH, HEADING_LETTER_WIDTH, CELL_PADDING, WIDEST_COLUMN] = [8.4, 9.5, 24, 220];
const SORT_ARROW_WIDTH = 18;

interface TableProps {
  columns: TitledColumn[];
  /** The column that is compared with the range before. */
  main: Column;
  reply: ReportReply;
  sorting: Sorting;
  onSort: (column: Column) => void;
  /** Undefined for a row that leads nowhere. */
  opener: (row: ReportRow) => (() => void) | undefined;
}

/**
 * The head and the body of a table, apart so that a page can pin the head. The first column stays
 * in place while the others scroll sideways.
 */
export function useReportTable({columns, main, reply, sorting, onSort, opener}: TableProps) {
  const t = useText();
  const language = useLanguage();
  const {fontScale} = useWindowDimensions();
  const labelWidth = useLayout().wide ? 232 : 148;
  const headScroll = useRef<ScrollView>(null);
  const bodyScroll = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const [shownWidth, setShownWidth] = useState(Infinity);

  const height = 56 * fontScale;
  const [first, ...others] = columns;
  const rows = [{...reply.totals, key: '', label: t('money.total')} as ReportRow, ...reply.rows];
  const textOf = (row: ReportRow, column: Column) =>
    row.key === '' && (row[column] === undefined || !isFigure(column))
      ? ''
      : formatCell(column, row[column], language, row.timeZone);
  const sizes = new Map(
    others.map(({column, title}) => {
      const widest = Math.max(
        ...title.split(' ').map(word => word.length * HEADING_LETTER_WIDTH + SORT_ARROW_WIDTH),
        ...rows.map(row => textOf(row, column).length * LETTER_WIDTH),
      );
      const width = Math.round(Math.min(WIDEST_COLUMN, widest + CELL_PADDING) * fontScale);
      return [column, {width, flexGrow: 1}];
    }),
  );
  const hiddenWidth = sum([...sizes.values()], size => size.width) - shownWidth;
  const showOthers = () => {
    const x = scrolled.current >= hiddenWidth ? 0 : scrolled.current + shownWidth * 0.75;
    bodyScroll.current?.scrollTo({x});
  };
  const line = (index: number) =>
    `flex-row items-center border-b border-line ${index === 0 ? 'bg-brand/10' : ''}`;

  const heading = ({column, title}: TitledColumn, style?: object) => {
    const order = sorting.sort === column ? sorting.order : undefined;
    return (
      <Tappable
        key={column}
        aria-label={order ? t(`reports.sorted.${order}`, {title}) : t('reports.sortBy', {title})}
        onPress={() => onSort(column)}
        style={style}
        className={`min-h-12 flex-row items-center gap-1 px-3 py-1 ${isFigure(column) ? 'justify-end' : ''}`}>
        <Txt
          look="caption"
          tone={order ? 'brandInk' : 'muted'}
          className={`shrink ${isFigure(column) ? 'text-right' : ''}`}>
          {title}
        </Txt>
        {order && (
          <Icon name={order === 'asc' ? 'arrow-up' : 'arrow-down'} size={14} tone="brandInk" />
        )}
      </Tappable>
    );
  };

  const cell = (row: ReportRow, column: Column, isTotal: boolean) => {
    const change = column === main ? changeBetween(row.previous ?? null, Number(row[main])) : null;
    const value = row[column];
    return (
      <View
        key={column}
        style={sizes.get(column)}
        className={`px-3 ${isFigure(column) ? 'items-end' : ''}`}>
        <Txt
          look="small"
          numberOfLines={2}
          tone={typeof value === 'number' && value < 0 ? 'dangerInk' : 'ink'}
          style={{fontWeight: isTotal || column === main ? 900 : 500}}
          className="text-sm tabular-nums">
          {textOf(row, column)}
        </Txt>
        {change !== null && <Change change={change} />}
      </View>
    );
  };

  const head = (
    <View className="flex-row overflow-hidden rounded-t-2xl border border-b-2 border-line border-b-brand bg-card">
      <View style={{width: labelWidth}} className="flex-row items-center border-r border-line">
        {first && heading(first, {flex: 1})}
        {hiddenWidth > 0 && (
          <IconButton
            icon="swap-horizontal"
            tone="brandInk"
            label={t('reports.moreColumns')}
            onPress={showOthers}
          />
        )}
      </View>
      <ScrollView
        ref={headScroll}
        horizontal
        scrollEnabled={false}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow">
        {others.map(column => heading(column, sizes.get(column.column)))}
      </ScrollView>
    </View>
  );

  const body = (
    <View className="flex-row overflow-hidden rounded-b-2xl border-x border-line bg-card">
      <View style={{width: labelWidth}} className="border-r border-line">
        {rows.map((row, index) => {
          const open = index > 0 ? opener(row) : undefined;
          const Frame = open ? Tappable : View;
          return (
            <Frame key={row.key} onPress={open} style={{height}} className={`${line(index)} px-3`}>
              <Txt
                look="small"
                numberOfLines={2}
                tone={open ? 'brandInk' : 'ink'}
                className="shrink text-sm font-bold">
                {row.label}
              </Txt>
            </Frame>
          );
        })}
      </View>
      <ScrollView
        ref={bodyScroll}
        horizontal
        tabIndex={0}
        scrollEventThrottle={16}
        onLayout={({nativeEvent}) => setShownWidth(nativeEvent.layout.width)}
        onScroll={({nativeEvent}) => {
          scrolled.current = Math.ceil(nativeEvent.contentOffset.x);
          headScroll.current?.scrollTo({x: nativeEvent.contentOffset.x, animated: false});
        }}
        contentContainerClassName="grow">
        <View className="grow">
          {rows.map((row, index) => (
            <Pressable
              key={row.key}
              role="group"
              aria-label={t('reports.figuresOf', {label: row.label})}
              accessible={false}
              tabIndex={-1}
              onPress={index > 0 ? opener(row) : undefined}
              style={{height}}
              className={line(index)}>
              {others.map(({column}) => cell(row, column, index === 0))}
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
  return {head, body};
}
