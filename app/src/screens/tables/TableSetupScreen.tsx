import {tableFields, type Intent, type Table} from '@pos/core';
import {useState} from 'react';
import * as z from 'zod';
import {Button, Fab} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {TextField} from '../../components/Fields';
import {COLUMN, Page, Screen} from '../../components/Screen';
import {ConfirmSheet, FormSheet} from '../../components/Sheet';
import {Empty} from '../../components/States';
import {useSubmit} from '../../hooks/useSubmit';
import {useTypedForm} from '../../hooks/useTypedForm';
import {useText} from '../../i18n/useText';
import {newId, newTableCode} from '../../utils/newId';
import {useTables} from './useFloor';

const MOST_AT_ONCE = 100;
const countSchema = z.object({
  count: z.string().transform(Number).pipe(z.int().min(1).max(MOST_AT_ONCE)),
});

function AddTablesSheet({onClose}: {onClose: () => void}) {
  const t = useText();
  const submit = useSubmit();
  const highest = Math.max(
    0,
    ...useTables()
      .map(table => Number(table.label))
      .filter(Number.isInteger),
  );
  const [ids] = useState(() => Array.from({length: MOST_AT_ONCE}, newId));
  const {control, handleSubmit, formState} = useTypedForm(countSchema, {count: '1'});
  const save = handleSubmit(async ({count}) => {
    const tables = ids.slice(0, count).map((id, index): Intent => ({
      id,
      kind: 'table.save',
      data: {id, changes: {label: String(highest + index + 1), code: newTableCode()}},
    }));
    if (await submit(tables)) onClose();
  });
  return (
    <FormSheet
      title={t('tables.add')}
      icon="table-furniture"
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <TextField
        control={control}
        name="count"
        label={t('tables.howMany')}
        hint={t('tables.addHint')}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void save()}
      />
    </FormSheet>
  );
}

function TableForm({table, onClose}: {table: Table; onClose: () => void}) {
  const t = useText();
  const submit = useSubmit();
  const others = useTables().filter(other => other.id !== table.id);
  const [id] = useState(newId);
  const [deleting, setDeleting] = useState(false);
  const schema = z.object({
    label: tableFields.shape.label.refine(
      label => others.every(other => other.label !== label),
      t('tables.labelTaken'),
    ),
  });
  const {control, handleSubmit, formState} = useTypedForm(schema, {label: table.label});
  const change = async (changes: {label: string} | {hidden: true}) => {
    if (await submit([{id, kind: 'table.save', data: {id: table.id, changes}}])) onClose();
  };
  return (
    <FormSheet
      title={t('tables.name', {label: table.label})}
      icon="table-furniture"
      formState={formState}
      onSave={handleSubmit(change)}
      onClose={onClose}>
      <TextField control={control} name="label" label={t('tables.label')} />
      <Button
        kind="quietDanger"
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => setDeleting(true)}
      />
      {deleting && (
        <ConfirmSheet
          title={t('tables.deleteTitle', {label: table.label})}
          message={t('tables.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={() => change({hidden: true})}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}

export function TableSetupScreen() {
  const t = useText();
  const tables = useTables();
  const [editing, setEditing] = useState<Table | 'new' | null>(null);
  const onClose = () => setEditing(null);
  return (
    <Screen back title={t('tables.setUp')}>
      <Page className={`${COLUMN} pb-28`}>
        {tables.length === 0 && <Empty icon="table-furniture" message={t('tables.empty')} />}
        {tables.map(table => (
          <RowCard
            key={table.id}
            icon="table-furniture"
            title={t('tables.name', {label: table.label})}
            onPress={() => setEditing(table)}
          />
        ))}
      </Page>
      <Fab label={t('tables.add')} onPress={() => setEditing('new')} />
      {editing === 'new' ? (
        <AddTablesSheet onClose={onClose} />
      ) : (
        editing && <TableForm table={editing} onClose={onClose} />
      )}
    </Screen>
  );
}
