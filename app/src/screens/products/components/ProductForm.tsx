import {
  blankProduct,
  blankVariant,
  sameName,
  trimProductEdit,
  visibleVariants,
  type Intent,
  type Product,
} from '@pos/core';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {Button} from '../../../components/Button';
import {SegmentedField, SelectField, TextField, ToggleField} from '../../../components/Fields';
import {showWarning} from '../../../components/notices';
import {ConfirmSheet, FormSheet} from '../../../components/Sheet';
import {useOpenOutlets, usePriceLevels, useVisible} from '../../../hooks/useCatalogue';
import {useSubmit} from '../../../hooks/useSubmit';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';
import {NEW_CATEGORY, productEditFrom, productSchema, productValues} from '../productValues';
import {CodeFields} from './CodeFields';
import {OutletFields, PriceFields} from './PriceFields';
import {VariantFields} from './VariantFields';

interface Props {
  /** The product to edit, or what a new one starts with. */
  start: Product | Pick<Product, 'categoryId'>;
  onDelete: (product: Product) => unknown;
  onClose: () => void;
}

export function ProductForm({start, onDelete, onClose}: Props) {
  const t = useText();
  const submit = useSubmit();
  const categories = useVisible('category');
  const existing = 'id' in start ? start : undefined;
  // Fixed while the form is open, so that what arrives from other devices is not sent back as a change.
  const [levels] = useState(usePriceLevels());
  const [outlets] = useState(useOpenOutlets());
  const [opened] = useState(() => ({...blankProduct(newId()), ...start}));
  const [plain] = useState(() => visibleVariants(opened)[0] ?? blankVariant(newId()));
  const [ids] = useState(() => ({save: newId(), category: newId()}));
  const [deleting, setDeleting] = useState(false);

  const {control, handleSubmit, formState} = useTypedForm(
    productSchema,
    productValues(opened, levels, outlets),
  );
  const [categoryId, commissionKind] = useWatch({
    control,
    name: ['category.id', 'commission.kind'],
  });

  const save = handleSubmit(
    async values => {
      const intents: Intent[] = [];
      const category = {...values.category};
      if (category.id === NEW_CATEGORY) {
        const known = categories.find(({name}) => sameName(name, category.newName));
        category.id = known?.id ?? ids.category;
        const data = {id: category.id, changes: {name: category.newName}};
        if (!known) intents.push({id: ids.category, kind: 'category.save', data});
      }
      const edit = trimProductEdit(existing, productEditFrom(opened, plain, {...values, category}));
      if (edit) intents.push({id: ids.save, kind: 'product.save', data: edit});
      if (await submit(intents)) onClose();
    },
    () => showWarning(t('products.checkFields')),
  );

  return (
    <FormSheet
      title={t(existing ? 'products.edit' : 'products.add')}
      subtitle={existing?.name}
      icon="package-variant-closed"
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <TextField control={control} name="name" label={t('common.name')} autoFocus={!existing} />
      <SelectField
        control={control}
        name="category.id"
        label={t('products.category')}
        options={[
          {value: null, label: t('common.none')},
          ...categories.map(({id, name}) => ({value: id, label: name})),
          {value: NEW_CATEGORY, label: t('products.newCategory')},
        ]}
      />
      {categoryId === NEW_CATEGORY && (
        <TextField control={control} name="category.newName" label={t('products.categoryName')} />
      )}
      <PriceFields control={control} levels={levels} />
      <CodeFields control={control} productId={opened.id} />
      <ToggleField
        control={control}
        name="tracked"
        label={t('products.tracked')}
        hint={t('products.trackedHint')}
      />
      <ToggleField
        control={control}
        name="soldByWeight"
        label={t('products.byWeight')}
        hint={t('products.byWeightHint')}
      />
      <VariantFields control={control} productId={opened.id} plain={plain} />
      <SegmentedField
        control={control}
        name="commission.kind"
        label={t('products.commission')}
        options={[
          {value: 'none', label: t('common.none')},
          {value: 'pct', label: t('rate.pct')},
          {value: 'fixed', label: t('rate.fixed')},
        ]}
      />
      {commissionKind !== 'none' && (
        <TextField
          control={control}
          name="commission.value"
          label={t(`products.commission.${commissionKind}`)}
          {...(commissionKind === 'pct' ? {inputMode: 'decimal'} : {money: true})}
        />
      )}
      <OutletFields control={control} product={opened} levels={levels} outlets={outlets} />
      {existing && (
        <Button
          kind="quietDanger"
          icon="trash-can-outline"
          label={t('products.delete')}
          onPress={() => setDeleting(true)}
        />
      )}
      {existing && deleting && (
        <ConfirmSheet
          title={t('products.deleteTitle', {name: existing.name})}
          message={t('products.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={() => onDelete(existing)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
