import {
  formatRupiah,
  groupThousands,
  type ImportPreview,
  type ImportRequest,
  type RowProblem,
} from '@pos/core';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Badge, Banner, Card, FigureRow, RowCard, SectionTitle} from '../../../components/Card';
import {Labelled} from '../../../components/Input';
import {Toggle} from '../../../components/Toggle';
import {Txt} from '../../../components/Txt';
import {useOpenOutlets} from '../../../hooks/useCatalogue';
import {translate, useLanguage, useText} from '../../../i18n/useText';
import {SelectBox} from '../../../platform/SelectBox';
import {saveCsv} from '../../../utils/saveCsv';

const PROBLEMS_SHOWN = 20;
const COUNTS = ['added', 'changed', 'unchanged', 'skipped', 'newCategories', 'stockSet'] as const;

interface Props {
  preview: ImportPreview;
  replaceStock: boolean;
  onChange: (changes: Partial<ImportRequest>) => void;
}

const advice = ({code, value}: RowProblem) => translate(`import.problem.${code}`, {value});

function Problems({problems, problemCount}: ImportPreview) {
  const t = useText();
  const language = useLanguage();
  const save = () =>
    saveCsv(
      `${t('import.problemFile')}.csv`,
      [
        [t('import.row'), t('import.column'), t('import.problem')],
        ...problems.map(problem => [problem.row, problem.column, advice(problem)]),
      ],
      language,
    );
  return (
    <>
      <SectionTitle title={t('import.problems', {count: groupThousands(problemCount)})} />
      <Card>
        {problems.slice(0, PROBLEMS_SHOWN).map((problem, index) => (
          <View key={index}>
            <Txt look="caption" tone="dangerInk">
              {[`${t('import.row')} ${problem.row}`, problem.column].filter(Boolean).join(' · ')}
            </Txt>
            <Txt>{advice(problem)}</Txt>
          </View>
        ))}
        {problemCount > PROBLEMS_SHOWN && (
          <Button
            kind="tinted"
            icon="download-outline"
            label={t('import.saveProblems', {count: groupThousands(problems.length)})}
            onPress={save}
          />
        )}
      </Card>
    </>
  );
}

export function ImportPreviewView({preview, replaceStock, onChange}: Props) {
  const t = useText();
  const outlets = useOpenOutlets();
  const {stores, newLevels, ignoredColumns, unpriced, stockKept} = preview;
  const destinations = [
    {value: null, label: t('import.leaveOut')},
    ...outlets.map(({id, name}) => ({value: id, label: name})),
  ];
  // An outlet takes one store's columns, so choosing it frees it elsewhere.
  const send = (name: string, outletId: string | null) =>
    onChange({
      stores: stores.map(store => {
        if (store.name === name) return {name, outletId};
        return store.outletId === outletId ? {...store, outletId: null} : store;
      }),
    });

  return (
    <>
      {preview.added + preview.changed === 0 && (
        <Banner accent="brand" message={t('import.nothing')} />
      )}
      <Card>
        {COUNTS.filter(count => count === 'added' || preview[count] > 0).map(count => (
          <FigureRow
            key={count}
            label={t(`import.count.${count}`)}
            value={groupThousands(preview[count])}
            tone={count === 'skipped' ? 'dangerInk' : undefined}
          />
        ))}
      </Card>
      {unpriced > 0 && (
        <Banner
          accent="warning"
          message={t('import.unpriced', {count: groupThousands(unpriced)})}
        />
      )}
      {preview.renamed > 0 && (
        <Banner
          accent="warning"
          message={t('import.renamed', {count: groupThousands(preview.renamed)})}
        />
      )}
      {newLevels.length > 0 && (
        <Banner accent="brand" message={t('import.newLevels', {names: newLevels.join(', ')})} />
      )}
      {stores.some(store => !store.outletId) && (
        <Banner accent="warning" message={t('import.storeLeftOut')} />
      )}
      {stores.map(({name, outletId}) => {
        const label = t('import.store', {name});
        return (
          <Labelled key={name} label={label}>
            <SelectBox<string | null>
              label={label}
              options={destinations}
              value={outletId}
              onChange={id => send(name, id)}
            />
          </Labelled>
        );
      })}
      {(stockKept > 0 || replaceStock) && (
        <Toggle
          label={t('import.replaceStock')}
          hint={
            replaceStock
              ? t('import.replacing')
              : t('import.keeping', {count: groupThousands(stockKept)})
          }
          value={replaceStock}
          onChange={value => onChange({replaceStock: value})}
        />
      )}
      {preview.problemCount > 0 && <Problems {...preview} />}
      {preview.sample.length > 0 && <SectionTitle title={t('import.sample')} />}
      {preview.sample.map(({row, name, price, variants, isNew}) => (
        <RowCard
          key={row}
          title={name}
          subtitle={[
            price === null ? t('products.noPrice') : formatRupiah(price),
            ...(variants > 1 ? [t('products.variantCount', {count: variants})] : []),
          ].join(' · ')}>
          <View>
            <Badge
              accent={isNew ? 'success' : 'brand'}
              label={t(isNew ? 'import.new' : 'import.changed')}
            />
          </View>
        </RowCard>
      ))}
      {ignoredColumns.length > 0 && (
        <Txt look="small" tone="muted">
          {t('import.ignored', {names: ignoredColumns.join(', ')})}
        </Txt>
      )}
    </>
  );
}
