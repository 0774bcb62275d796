import {MOST_IMAGE_BYTES, Refusal, sortedByName, type Outlet} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Banner, Card, SectionTitle} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {QrCode} from '../../components/QrCode';
import {Page, Screen} from '../../components/Screen';
import {ConfirmSheet} from '../../components/Sheet';
import {Loading} from '../../components/States';
import {Tappable} from '../../components/Tappable';
import {Txt} from '../../components/Txt';
import {useDevice} from '../../context/DeviceContext';
import {useRecord, useRecords} from '../../hooks/useRecords';
import {explain, useText} from '../../i18n/useText';
import {pickFile} from '../../platform/files';
import {useRemoveStaticQrisMutation, useUploadStaticQrisMutation} from '../../services/payments';

function OutletCode({outlet}: {outlet: Outlet}) {
  const t = useText();
  const {loop} = useDevice();
  const code = useRecord('staticQris', outlet.id);
  const [upload] = useUploadStaticQrisMutation();
  const [remove] = useRemoveStaticQrisMutation();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [removing, setRemoving] = useState(false);

  async function change(request: () => Promise<unknown>) {
    setRemoving(false);
    setFailure(undefined);
    setBusy(true);
    await request().then(loop.sync, (error: unknown) => setFailure(explain(error)));
    setBusy(false);
  }

  async function choose() {
    const file = await pickFile('image');
    if (!file) return;
    await change(async () => {
      if (file.size > MOST_IMAGE_BYTES) throw new Refusal('qris_image_too_large');
      await upload({outletId: outlet.id, image: await file.read('base64')}).unwrap();
    });
  }

  return (
    <Card role="group" aria-label={outlet.name}>
      <SectionTitle title={outlet.name} />
      {failure && <Banner message={failure} />}
      {busy && <Loading />}
      {!busy && !code && (
        <Tappable
          onPress={() => void choose()}
          className="min-h-40 items-center justify-center gap-2 rounded-2xl border-2 border-dashed border-field p-4">
          <Icon name="image-plus" size={36} tone="brandInk" />
          <Txt look="strong" tone="brandInk">
            {t('qris.upload')}
          </Txt>
          <Txt look="small" tone="muted" className="text-center">
            {t('qris.uploadHint')}
          </Txt>
        </Tappable>
      )}
      {!busy && code && (
        <>
          <QrCode value={code.payload} label={t('qris.staticCode')} size={200} />
          <View className="items-center gap-1">
            <Txt look="title" className="text-center">
              {code.merchantName}
            </Txt>
            <Txt tone="muted">{[code.city, code.nmid].filter(Boolean).join(' · ')}</Txt>
            <Txt look="small" tone="muted" className="text-center">
              {t('qris.checkName')}
            </Txt>
          </View>
          <View className="flex-row gap-3">
            <Button
              kind="quietDanger"
              className="flex-1"
              label={t('common.remove')}
              onPress={() => setRemoving(true)}
            />
            <Button kind="tinted" className="flex-1" label={t('qris.replace')} onPress={choose} />
          </View>
        </>
      )}
      {removing && (
        <ConfirmSheet
          title={t('tender.qris_static')}
          message={t('qris.removeBody', {name: outlet.name})}
          confirmLabel={t('common.remove')}
          onConfirm={() => change(() => remove(outlet.id).unwrap())}
          onClose={() => setRemoving(false)}
        />
      )}
    </Card>
  );
}

export default function StaticQrisScreen() {
  const t = useText();
  const outlets = sortedByName(useRecords('outlet').filter(outlet => outlet.active));
  return (
    <Screen back title={t('tender.qris_static')}>
      <Page>
        <Txt tone="muted">{t('qris.staticIntro')}</Txt>
        {outlets.map(outlet => (
          <OutletCode key={outlet.id} outlet={outlet} />
        ))}
      </Page>
    </Screen>
  );
}
