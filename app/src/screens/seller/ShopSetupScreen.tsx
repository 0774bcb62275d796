import {shopUrl, type Table} from '@pos/core';
import {useState} from 'react';
import {Linking} from 'react-native';
import {Button} from '../../components/Button';
import {Banner, Card, RowCard, SectionTitle} from '../../components/Card';
import {QrCode} from '../../components/QrCode';
import {Page, Screen} from '../../components/Screen';
import {ConfirmSheet, Sheet} from '../../components/Sheet';
import {Fetched} from '../../components/States';
import {Toggle} from '../../components/Toggle';
import {Txt} from '../../components/Txt';
import {useTill} from '../../context/TillContext';
import {useAppSelector} from '../../features/hooks';
import {usePrint} from '../../hooks/usePrint';
import {useRecord} from '../../hooks/useRecords';
import {useSubmit} from '../../hooks/useSubmit';
import {useText} from '../../i18n/useText';
import {api} from '../../services/api';
import {newId, newTableCode} from '../../utils/newId';
import {share} from '../../utils/share';
import {useTables} from '../tables/useFloor';
import {tableCardsHtml} from './tableCards';

const {useShopAddressQuery} = api.injectEndpoints({
  endpoints: build => ({
    shopAddress: build.query<{publicUrl: string | null}, void>({
      query: () => ({path: '/shop-address'}),
    }),
  }),
});

function TableCodeSheet({table, url, onClose}: {table: Table; url: string; onClose: () => void}) {
  const t = useText();
  const submit = useSubmit();
  const [renewalId, setRenewalId] = useState<string | null>(null);
  const title = t('tables.name', {label: table.label});
  const renew = async (id: string) => {
    if (
      await submit([
        {id, kind: 'table.save', data: {id: table.id, changes: {code: newTableCode()}}},
      ])
    )
      setRenewalId(null);
  };
  return (
    <Sheet title={title} icon="qrcode" onClose={onClose}>
      {table.code && <QrCode value={url} label={title} />}
      <Button
        kind="outline"
        icon="refresh"
        label={t('shopSetup.renew')}
        onPress={() => setRenewalId(newId())}
      />
      {renewalId && (
        <ConfirmSheet
          title={t('shopSetup.renew')}
          message={t('shopSetup.renewBody')}
          confirmLabel={t('shopSetup.renew')}
          onConfirm={() => renew(renewalId)}
          onClose={() => setRenewalId(null)}
        />
      )}
    </Sheet>
  );
}

function Links({serverUrl}: {serverUrl: string}) {
  const t = useText();
  const print = usePrint();
  const {business, outlet} = useTill();
  const tables = useTables();
  const [shownId, setShownId] = useState<string | null>(null);
  const shown = tables.find(table => table.id === shownId);
  const urlOf = (table?: Table) =>
    shopUrl({serverUrl, outletId: outlet.id, tableCode: table?.code ?? null});
  const printAll = () => {
    const cards = tables
      .filter(table => table.code)
      .map(table => ({title: t('tables.name', {label: table.label}), url: urlOf(table)}));
    return print.page({
      name: t('shopSetup.codes'),
      html: tableCardsHtml(business.name, t('shopSetup.scanToOrder'), cards),
    });
  };
  return (
    <>
      <Card>
        <QrCode value={urlOf()} label={t('shop.link')} size={160} />
        <Txt selectable look="small" tone="muted" className="text-center">
          {urlOf()}
        </Txt>
        <Button
          kind="tinted"
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={() => share(urlOf())}
        />
      </Card>
      <SectionTitle title={t('shopSetup.codes')} />
      {tables.length > 0 ? (
        <Button icon="printer-outline" label={t('shopSetup.print')} onPress={printAll} />
      ) : (
        <Txt tone="muted">{t('shopSetup.noTables')}</Txt>
      )}
      {tables.map(table => (
        <RowCard
          key={table.id}
          icon="qrcode"
          title={t('tables.name', {label: table.label})}
          onPress={() => setShownId(table.id)}
        />
      ))}
      {shown && (
        <TableCodeSheet table={shown} url={urlOf(shown)} onClose={() => setShownId(null)} />
      )}
    </>
  );
}

export default function ShopSetupScreen() {
  const t = useText();
  const submit = useSubmit();
  const {outlet} = useTill();
  const serverUrl = useAppSelector(state => state.session.serverUrl);
  const shop = useRecord('shop', outlet.id);
  return (
    <Screen back title={t('view.ShopSetup')}>
      <Page>
        <Card>
          <Toggle
            label={t('shopSetup.enabled')}
            hint={t('shopSetup.enabledHint', {outlet: outlet.name})}
            value={shop?.enabled ?? false}
            onChange={enabled =>
              void submit([
                {id: newId(), kind: 'shop.save', data: {id: outlet.id, changes: {enabled}}},
              ])
            }
          />
          <Button
            kind="outline"
            icon="open-in-new"
            label={t('shopSetup.preview')}
            onPress={() =>
              Linking.openURL(shopUrl({serverUrl, outletId: outlet.id, tableCode: null}))
            }
          />
        </Card>
        <Fetched query={useShopAddressQuery()}>
          {({publicUrl}) =>
            publicUrl ? (
              <Links serverUrl={publicUrl} />
            ) : (
              <Banner accent="warning" message={t('shopSetup.noPublicUrl')} />
            )
          }
        </Fetched>
      </Page>
    </Screen>
  );
}
