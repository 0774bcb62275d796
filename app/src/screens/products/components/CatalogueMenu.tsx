import {CATALOGUE_FORMATS, type CatalogueFormat} from '@pos/core';
import {useState} from 'react';
import {RowCard} from '../../../components/Card';
import {showFailure} from '../../../components/notices';
import {Sheet} from '../../../components/Sheet';
import {Loading} from '../../../components/States';
import {useDevice} from '../../../context/DeviceContext';
import {useLanguage, useText} from '../../../i18n/useText';
import {saveFile} from '../../../platform/files';
import {useExportCatalogueMutation} from '../../../services/catalogue';
import {LIST_ICONS, NameListSheet, type NamedKind} from './NameListSheet';

/** What is done to the catalogue as a whole. */
export function CatalogueMenu({onImport, onClose}: {onImport: () => void; onClose: () => void}) {
  const t = useText();
  const language = useLanguage();
  const {store, loop} = useDevice();
  const [list, setList] = useState<NamedKind>();
  const [fetchFile, {isLoading}] = useExportCatalogueMutation();

  async function download(format: CatalogueFormat) {
    await loop.sync();
    const {csv: content} = await fetchFile({format, language}).unwrap();
    const name = `${t(`export.${format}.file`)}-${store.today()}.csv`;
    await saveFile({name, mimeType: 'text/csv', encoding: 'utf8', content});
    onClose();
  }

  if (list) return <NameListSheet kind={list} onClose={onClose} />;
  return (
    <Sheet title={t('products.catalogue')} onClose={onClose}>
      {(['category', 'priceLevel'] as const).map(kind => (
        <RowCard
          key={kind}
          icon={LIST_ICONS[kind]}
          title={t(`products.${kind}.title`)}
          onPress={() => setList(kind)}
        />
      ))}
      <RowCard icon="cloud-upload-outline" title={t('import.title')} onPress={onImport} />
      {isLoading ? (
        <Loading />
      ) : (
        CATALOGUE_FORMATS.map(format => (
          <RowCard
            key={format}
            icon="download-outline"
            title={t(`export.${format}`)}
            onPress={() => void download(format).catch(showFailure)}
          />
        ))
      )}
    </Sheet>
  );
}
