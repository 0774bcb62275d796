import {MOST_REPORT_ROWS, Refusal, reportSheet} from '@pos/core';
import {useCallback, useState} from 'react';
import {Button} from '../../../components/Button';
import type {Picture} from '../../../components/charts/picture';
import {showFailure} from '../../../components/notices';
import {useDevice} from '../../../context/DeviceContext';
import {useText} from '../../../i18n/useText';
import {PictureSaver} from '../../../platform/PictureSaver';
import {reportOnDevice} from '../../../services/deviceReports';
import {reportsApi, type ReportQuestion} from '../../../services/reports';
import {saveCsv} from '../../../utils/saveCsv';
import {reportPicture, type PictureContent} from '../reportPicture';

interface ExportProps {
  question: ReportQuestion;
  offline: boolean;
  content: PictureContent;
}

export function ExportButtons({question: {type, request}, offline, content}: ExportProps) {
  const t = useText();
  const {store} = useDevice();
  const [ask] = reportsApi.useLazyReportQuery();
  const [busy, setBusy] = useState(false);
  const [picture, setPicture] = useState<Picture | null>(null);
  const {columns, language, reply} = content;
  const name = `${type}_${request.from}_${request.to}`;

  // One request, so that the rows and the totals are of one moment.
  async function exportCsv() {
    const everything = {...request, search: '', offset: 0, limit: MOST_REPORT_ROWS};
    if (reply.count > MOST_REPORT_ROWS) throw new Refusal('report_too_long');
    const all = await (offline
      ? reportOnDevice(store, type, everything)
      : ask({type, request: everything}).unwrap());
    if (all.next !== null) throw new Refusal('report_too_long');
    await saveCsv(`${name}.csv`, reportSheet(type, columns, all, language), language);
  }

  const onSaved = useCallback(() => setPicture(null), []);
  const onFailure = useCallback((error: unknown) => {
    setPicture(null);
    showFailure(error);
  }, []);
  return (
    <>
      <Button
        kind="tinted"
        icon="file-delimited-outline"
        label={t('reports.csv')}
        className="grow"
        busy={busy}
        onPress={() => {
          setBusy(true);
          return exportCsv()
            .catch(showFailure)
            .finally(() => setBusy(false));
        }}
      />
      <Button
        kind="tinted"
        icon="image-outline"
        label={t('reports.image')}
        className="grow"
        busy={picture !== null}
        onPress={() => setPicture(reportPicture(content))}
      />
      {picture && <PictureSaver {...{name, picture, onSaved, onFailure}} />}
    </>
  );
}
