import {referenceOf} from '@pos/core';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {useTill} from '../../../context/TillContext';
import {useText} from '../../../i18n/useText';
import {share} from '../../../utils/share';
import {Reference} from './Reference';

interface Props {
  id: string;
  stage: 'received' | 'erased';
  onClose: () => void;
}

/** What the customer takes away. */
export function ReferenceSheet({id, stage, onClose}: Props) {
  const t = useText();
  const {name: business} = useTill().business;
  const reference = referenceOf(id);
  const footer = (
    <>
      <Button
        kind="outline"
        className="flex-1"
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => share(t(`privacy.${stage}Message`, {business, reference}))}
      />
      <Button className="flex-1" label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet
      title={t(`privacy.${stage}Title`)}
      icon="check-circle-outline"
      onClose={onClose}
      footer={footer}>
      <Reference reference={reference} message={t(`privacy.${stage}Body`)} />
    </Sheet>
  );
}
