import {CATALOGUE_FILE, Refusal, type ImportRequest} from '@pos/core';
import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Banner} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {showFailure} from '../../../components/notices';
import {Sheet} from '../../../components/Sheet';
import {Loading} from '../../../components/States';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useDevice} from '../../../context/DeviceContext';
import {useTill} from '../../../context/TillContext';
import {explain, useText} from '../../../i18n/useText';
import {pickFile} from '../../../platform/files';
import {usePreviewImportMutation, useStartImportMutation} from '../../../services/catalogue';
import {newId} from '../../../utils/newId';
import {ImportPreviewView} from './ImportPreviewView';
import {ImportProgressView} from './ImportProgressView';

interface Chosen {
  name: string;
  id: string;
  request: ImportRequest;
}

export function ImportSheet({onClose}: {onClose: () => void}) {
  const t = useText();
  const {loop} = useDevice();
  const outletId = useTill().outlet.id;
  const [chosen, setChosen] = useState<Chosen>();
  const [askPreview, preview] = usePreviewImportMutation();
  const [start, started] = useStartImportMutation();

  function show(name: string, request: ImportRequest) {
    setChosen({name, id: newId(), request});
    started.reset();
    void askPreview(request);
  }
  async function choose() {
    const file = await pickFile('csv');
    if (!file) return;
    if (file.size > CATALOGUE_FILE.bytes) throw new Refusal('file_too_large');
    // Products still queued here must reach the server first, or the file would add them again.
    const [csv] = await Promise.all([file.read('utf8'), loop.sync()]);
    show(file.name, {csv, outletId, stores: [], replaceStock: false});
  }

  const sheet = {title: t('import.title'), icon: 'cloud-upload-outline', onClose} as const;
  if (chosen && started.isSuccess) {
    return (
      <Sheet
        {...sheet}
        subtitle={chosen.name}
        footer={<Button className="flex-1" label={t('common.done')} onPress={onClose} />}>
        <ImportProgressView
          importId={chosen.id}
          onRetry={() => show(chosen.name, chosen.request)}
        />
      </Sheet>
    );
  }

  const {data} = preview;
  const count = data ? data.added + data.changed : 0;
  const failure = started.error ?? preview.error;
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button kind="outline" className="flex-1" label={t('common.cancel')} onPress={onClose} />
          <Button
            className="flex-1"
            label={t('import.start')}
            disabled={count === 0}
            busy={started.isLoading}
            onPress={() => chosen && start({...chosen.request, id: chosen.id})}
          />
        </>
      }>
      <Tappable
        onPress={() => void choose().catch(showFailure)}
        disabled={started.isLoading}
        className={`items-center justify-center gap-2 rounded-2xl border-2 p-4 ${chosen ? 'flex-row border-successInk bg-success/10' : 'min-h-40 border-dashed border-field'}`}>
        <Icon
          name={chosen ? 'file-check-outline' : 'file-upload-outline'}
          size={chosen ? 24 : 40}
          tone={chosen ? 'successInk' : 'brandInk'}
        />
        <Txt look="strong" className="shrink">
          {chosen?.name ?? t('import.choose')}
        </Txt>
      </Tappable>
      {!chosen && <Txt tone="muted">{t('import.about')}</Txt>}
      {preview.isLoading && <Loading />}
      {chosen && failure && (
        <Banner message={explain(failure)}>
          {failure.code === 'offline' && preview.error && (
            <Button
              kind="quiet"
              label={t('common.retry')}
              onPress={() => show(chosen.name, chosen.request)}
            />
          )}
        </Banner>
      )}
      {chosen && data && (
        <ImportPreviewView
          preview={data}
          replaceStock={chosen.request.replaceStock}
          onChange={changes => show(chosen.name, {...chosen.request, ...changes})}
        />
      )}
    </Sheet>
  );
}
