import {field, sameName} from '@pos/core';
import {useState} from 'react';
import * as z from 'zod';
import {Button, IconButton} from '../../../components/Button';
import {RowCard} from '../../../components/Card';
import {TextField} from '../../../components/Fields';
import {ConfirmSheet, FormSheet, Sheet} from '../../../components/Sheet';
import {usePriceLevels, useVisible} from '../../../hooks/useCatalogue';
import {useSubmit} from '../../../hooks/useSubmit';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';

export type NamedKind = 'category' | 'priceLevel';
type Named = {id: string; name: string};

export const LIST_ICONS = {category: 'shape-outline', priceLevel: 'tag-multiple-outline'} as const;

interface FormProps {
  kind: NamedKind;
  item: Named;
  others: Named[];
  onClose: () => void;
}

function NameForm({kind, item, others, onClose}: FormProps) {
  const t = useText();
  const submit = useSubmit();
  const [id] = useState(newId);
  const isFree = (name: string) => !others.some(other => sameName(other.name, name));
  const {control, handleSubmit, formState} = useTypedForm(
    z.object({name: field.name.refine(isFree, t('products.nameTaken'))}),
    {name: item.name},
  );
  const save = handleSubmit(async changes => {
    if (await submit([{id, kind: `${kind}.save`, data: {id: item.id, changes}}])) onClose();
  });
  return (
    <FormSheet
      title={item.name ? t('products.rename', {name: item.name}) : t(`products.${kind}.add`)}
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        autoFocus
        onSubmitEditing={() => void save()}
      />
    </FormSheet>
  );
}

/** Adds, renames and deletes categories or price levels. */
export function NameListSheet({kind, onClose}: {kind: NamedKind; onClose: () => void}) {
  const t = useText();
  const submit = useSubmit();
  const lists = {category: useVisible('category'), priceLevel: usePriceLevels()};
  const items: Named[] = lists[kind];
  const [editing, setEditing] = useState<Named>();
  const [deleting, setDeleting] = useState<Named>();
  const hide = async ({id}: Named) => {
    if (await submit([{id: newId(), kind: `${kind}.save`, data: {id, changes: {hidden: true}}}]))
      setDeleting(undefined);
  };

  return (
    <Sheet
      title={t(`products.${kind}.title`)}
      subtitle={t(`products.${kind}.about`)}
      icon={LIST_ICONS[kind]}
      onClose={onClose}
      footer={
        <Button
          className="flex-1"
          icon="plus"
          label={t(`products.${kind}.add`)}
          onPress={() => setEditing({id: newId(), name: ''})}
        />
      }>
      {items.map(item => {
        const isFirstLevel = item === lists.priceLevel[0];
        return (
          <RowCard
            key={item.id}
            title={item.name}
            subtitle={isFirstLevel ? t('products.firstLevel') : undefined}>
            <IconButton
              icon="pencil-outline"
              tone="brandInk"
              label={t('products.rename', {name: item.name})}
              onPress={() => setEditing(item)}
            />
            {!isFirstLevel && (
              <IconButton
                icon="trash-can-outline"
                tone="dangerInk"
                label={t('products.deleteNamed', {name: item.name})}
                onPress={() => setDeleting(item)}
              />
            )}
          </RowCard>
        );
      })}
      {editing && (
        <NameForm
          kind={kind}
          item={editing}
          others={items.filter(({id}) => id !== editing.id)}
          onClose={() => setEditing(undefined)}
        />
      )}
      {deleting && (
        <ConfirmSheet
          title={t('products.deleteTitle', {name: deleting.name})}
          message={t(`products.${kind}.deleteBody`)}
          confirmLabel={t('common.delete')}
          onConfirm={() => hide(deleting)}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </Sheet>
  );
}
