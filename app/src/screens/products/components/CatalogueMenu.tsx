import {useState} from 'react';
import {RowCard} from '../../../components/Card';
import {Sheet} from '../../../components/Sheet';
import {useText} from '../../../i18n/useText';
import {LIST_ICONS, NameListSheet, type NamedKind} from './NameListSheet';

/** What is done to the catalogue as a whole. */
export function CatalogueMenu({onClose}: {onClose: () => void}) {
  const t = useText();
  const [chosen, setChosen] = useState<NamedKind>();
  if (chosen) return <NameListSheet kind={chosen} onClose={onClose} />;
  return (
    <Sheet title={t('products.catalogue')} onClose={onClose}>
      {(['category', 'priceLevel'] as const).map(kind => (
        <RowCard
          key={kind}
          icon={LIST_ICONS[kind]}
          title={t(`products.${kind}.title`)}
          onPress={() => setChosen(kind)}
        />
      ))}
    </Sheet>
  );
}
