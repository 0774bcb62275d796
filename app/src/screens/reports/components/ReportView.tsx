import {
  formatRange,
  isRollupType,
  layoutOf,
  sortingOf,
  type Column,
  type ReportReply,
  type ReportRow,
  type Sorting,
} from '@pos/core';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Banner, Card} from '../../../components/Card';
import {Chart} from '../../../components/charts/Chart';
import {StatCards} from '../../../components/charts/StatCards';
import {SearchBar} from '../../../components/Input';
import {Empty, Failed, Loading} from '../../../components/States';
import {Txt} from '../../../components/Txt';
import {useTill} from '../../../context/TillContext';
import {useLayout} from '../../../hooks/useLayout';
import {useRecords} from '../../../hooks/useRecords';
import {useReport} from '../../../hooks/useReports';
import {useLanguage, useText} from '../../../i18n/useText';
import type {ReportProps} from '../../../navigations/reports/ReportStack';
import type {ReportQuestion} from '../../../services/reports';
import {ReceiptSheet} from '../../sales/components/ReceiptSheet';
import {columnsOf} from '../columns';
import {headlinesOf, statsOf} from '../statsOf';
import {ExportButtons} from './ExportButtons';
import {useReportOutlets} from './OutletPicker';
import {useReportTable} from './useReportTable';

export const WIDE_COLUMN = 'w-full max-w-7xl self-center px-4';

const PAGE_ROWS = 50;
const TYPING_PAUSE_MS = 300;
const NO_REPLY: ReportReply = {
  rows: [],
  totals: {},
  previous: null,
  chart: [],
  count: 0,
  next: null,
};

/** The search, the order and the page. Changing either of the first two goes back to page one. */
function useTableState(usual: Sorting) {
  const [typed, setTyped] = useState('');
  const [state, setState] = useState({...usual, search: '', offset: 0});
  useEffect(() => {
    const search = typed.trim();
    const apply = () =>
      setState(now => (now.search === search ? now : {...now, search, offset: 0}));
    const timer = setTimeout(apply, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const sortBy = (sort: Column) => {
    const reversed = state.order === 'asc' ? 'desc' : 'asc';
    const order = sort === state.sort ? reversed : undefined;
    setState({...state, ...sortingOf({sort, order}, usual), offset: 0});
  };
  return {state, typed, setTyped, sortBy, turnTo: (offset: number) => setState({...state, offset})};
}

interface ReportViewProps extends ReportQuestion {
  /** For the chart's name and the exported image. */
  title: string;
  children?: ReactNode;
}

/** Any report: its headline figures, its chart and its table. */
export function ReportView({type, request, title, children}: ReportViewProps) {
  const t = useText();
  const language = useLanguage();
  const {wide} = useLayout();
  const {business, outlet} = useTill();
  const navigation = useNavigation<ReportProps<'Report'>['navigation']>();
  const outlets = useReportOutlets();
  const products = useRecords('product');
  const page = useRef<ScrollView>(null);
  const tableTop = useRef(0);
  const [receipt, setReceipt] = useState<ReportRow | null>(null);

  const layout = layoutOf(type, request.of);
  const {state, typed, setTyped, sortBy, turnTo} = useTableState(layout.sorting);
  const question = {type, request: {...request, ...state, language, limit: PAGE_ROWS}};
  const {data, error, offline, incomplete, stale, retry} = useReport(question);
  const reply = error ? undefined : data;

  function opener(row: ReportRow) {
    if (row.saleId) return () => setReceipt(row);
    if (type !== 'shift' && !isRollupType(type)) return undefined;
    const behind = {...request, ...row.within, key: row.key};
    return () => {
      const product = type === 'product' ? products.find(({id}) => id === row.key) : undefined;
      navigation.push('ReportRow', {
        title: row.label,
        ...(product && product.variants.length > 1
          ? {type: 'variant', request: behind}
          : {type: 'transaction', request: {...behind, of: type}}),
      });
    };
  }
  const columns = columnsOf(type, layout);
  const {head, body} = useReportTable({
    columns,
    main: layout.main,
    reply: reply ?? NO_REPLY,
    sorting: state,
    onSort: sortBy,
    opener,
  });

  const asked = outlets.filter(({id}) => request.outlets?.includes(id) ?? true);
  const range = layout.timeless
    ? t('reports.now')
    : formatRange(data?.covered ?? request, language);
  const offlineNote = [
    t('reports.offline', {outlet: outlet.name, range}),
    ...(incomplete ? [t('reports.incomplete')] : []),
    ...(asked.length > 1 ? [t('reports.othersNeedConnection')] : []),
  ].join(' ');
  const before = reply?.previous ? {label: t('reports.before'), ...reply.previous} : null;
  const stats = statsOf(headlinesOf(layout), reply?.totals ?? {}, before, language, offline);
  const days = before
    ? t('reports.against', {range, before: formatRange(before, language)})
    : range;
  const subtitles = [
    `${business.name} · ${days}`,
    offline ? offlineNote : asked.map(({name}) => name).join(', '),
  ];
  const isEmpty = reply?.count === 0 && state.search === '' && typed === '' && !stale;
  const hasRows = reply !== undefined && reply.rows.length > 0;
  const turn = (offset: number) => {
    turnTo(offset);
    page.current?.scrollTo({y: tableTop.current, animated: false});
  };

  return (
    <ScrollView
      ref={page}
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={[1]}
      contentContainerClassName={`${WIDE_COLUMN} grow pb-4`}>
      <View
        className="gap-3 py-3"
        onLayout={({nativeEvent}) => (tableTop.current = nativeEvent.layout.height)}>
        {children}
        <Txt look="small" tone="muted">
          {days}
        </Txt>
        {offline && reply && <Banner accent="warning" message={offlineNote} />}
        {reply && !isEmpty && <StatCards stats={stats} />}
        {reply && !isEmpty && layout.chart && (
          <Card>
            <Chart kind={layout.chart} title={title} points={reply.chart} />
          </Card>
        )}
        {data && !isEmpty && (
          <View className={`gap-2 ${wide ? 'flex-row' : 'flex-col-reverse'}`}>
            <View className={wide ? 'flex-1' : ''}>
              <SearchBar
                label={t('reports.search')}
                maxLength={100}
                value={typed}
                onChangeText={setTyped}
              />
            </View>
            <View className="flex-row gap-2">
              <ExportButtons
                question={question}
                offline={offline}
                content={{
                  title,
                  subtitles,
                  stats,
                  layout,
                  columns,
                  reply: data,
                  language,
                  brandColor: business.brandColor,
                }}
              />
            </View>
          </View>
        )}
      </View>
      <View>{reply && !isEmpty && head}</View>
      <View className={`grow ${stale && reply ? 'opacity-60' : ''}`} aria-busy={stale}>
        {error ? <Failed error={error} onRetry={retry} /> : !reply && <Loading />}
        {hasRows && body}
        {reply && !hasRows && (
          <Empty
            icon={isEmpty ? 'chart-box-outline' : 'magnify'}
            message={t(isEmpty ? 'reports.empty' : 'reports.noMatch')}
          />
        )}
        {reply && (state.offset > 0 || reply.next !== null) && (
          <View className="flex-row items-center justify-end gap-2 pt-2">
            <Txt look="small" tone="muted">
              {t('reports.page', {
                first: state.offset + 1,
                last: Math.min(reply.count, state.offset + PAGE_ROWS),
                count: reply.count,
              })}
            </Txt>
            <IconButton
              icon="chevron-left"
              label={t('reports.previousPage')}
              disabled={state.offset === 0}
              onPress={() => turn(state.offset - PAGE_ROWS)}
            />
            <IconButton
              icon="chevron-right"
              label={t('reports.nextPage')}
              disabled={state.offset + PAGE_ROWS >= reply.count}
              onPress={() => turn(state.offset + PAGE_ROWS)}
            />
          </View>
        )}
        {receipt?.saleId && (
          <ReceiptSheet
            saleId={receipt.saleId}
            refundId={receipt.refundId}
            onClose={() => setReceipt(null)}
          />
        )}
      </View>
    </ScrollView>
  );
}
