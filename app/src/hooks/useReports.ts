import {isRollupType, type Overview, type ReportReply, type Today} from '@pos/core';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState, useSyncExternalStore} from 'react';
import {useDevice} from '../context/DeviceContext';
import {useLanguage} from '../i18n/useText';
import {reportOnDevice, todayOnDevice, type DeviceReport} from '../services/deviceReports';
import {reportsApi, type ReportQuestion} from '../services/reports';
import {OFFLINE} from '../sync/serverClient';
import {useStoreValue} from './useStoreValue';

const OVERVIEW_EVERY_MS = 10_000;
const REPORT_EVERY_MS = 60_000;

export interface Figures<T> {
  /** The last answer, which stays in view while the next is on its way. */
  data?: T;
  error?: unknown;
  /** The answer is this device's own. */
  offline: boolean;
  /** It went offline before its outlet's history had all arrived. */
  incomplete?: boolean;
  stale: boolean;
  retry(): void;
}

interface OnlineQuery<T> {
  data?: T;
  currentData?: T;
  error?: {code?: string};
  isFetching: boolean;
  refetch(): unknown;
}

function useIsOffline(): boolean {
  const {loop} = useDevice();
  return useSyncExternalStore(loop.subscribe, () => loop.status.state === 'offline');
}

/**
 * The server's answer, or the device's while the server cannot be reached. A screen that is out of
 * view does no work, so that it never slows a sale.
 */
function useFigures<T, Local>(
  online: OnlineQuery<T>,
  question: string,
  onDevice: () => Promise<Local>,
): Figures<T | Local> {
  const {store, loop} = useDevice();
  const focused = useIsFocused();
  const knownOffline = useIsOffline();
  const offline = knownOffline || online.error?.code === OFFLINE;
  const version = useStoreValue(store, () =>
    focused ? store.version('sale') + store.version('refund') + store.version('shift') : null,
  );

  const retry = () => void (knownOffline ? loop.sync() : online.refetch());
  const renew = useEffectEvent(() => {
    if (!knownOffline && !online.isFetching) retry();
  });
  useEffect(() => {
    if (version !== null) renew();
  }, [version]);

  const [local, setLocal] = useState<{question: string; data?: Local; error?: unknown}>();
  const workOut = useEffectEvent(onDevice);
  useEffect(() => {
    if (!offline || version === null) return;
    let current = true;
    workOut().then(
      data => current && setLocal({question, data}),
      (error: unknown) => current && setLocal({question, error}),
    );
    return () => void (current = false);
  }, [offline, question, version]);

  return offline
    ? {
        data: local?.data,
        error: local?.error,
        offline,
        incomplete: store.position.backlog,
        stale: local?.question !== question,
        retry,
      }
    : {data: online.data, error: online.error, offline, stale: !online.currentData, retry};
}

export function useReport(question: ReportQuestion): Figures<ReportReply & Partial<DeviceReport>> {
  const {store} = useDevice();
  const live = useIsFocused() && isRollupType(question.type);
  const online = reportsApi.useReportQuery(question, {
    skip: useIsOffline(),
    pollingInterval: live ? REPORT_EVERY_MS : 0,
  });
  return useFigures(online, JSON.stringify(question), () =>
    reportOnDevice(store, question.type, question.request),
  );
}

export function useOverview(): Figures<Today & Partial<Overview>> {
  const {store} = useDevice();
  const language = useLanguage();
  const online = reportsApi.useOverviewQuery(language, {
    skip: useIsOffline(),
    pollingInterval: useIsFocused() ? OVERVIEW_EVERY_MS : 0,
  });
  return useFigures(online, language, () => todayOnDevice(store, language));
}
