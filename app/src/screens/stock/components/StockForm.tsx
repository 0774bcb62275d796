import {
  findByCode,
  formatRupiah,
  LIMITS,
  sum,
  timesQuantity,
  type CatalogueItem,
  type Product,
} from '@pos/core';
import {useMemo, useState} from 'react';
import {FlatList, View} from 'react-native';
import {Button} from '../../../components/Button';
import {FigureRow} from '../../../components/Card';
import {Input, Labelled, SearchBar} from '../../../components/Input';
import {showSuccess, showWarning} from '../../../components/notices';
import {ScanButton, useKeyboardScanner} from '../../../components/scan';
import {COLUMN} from '../../../components/Screen';
import {ConfirmSheet} from '../../../components/Sheet';
import {Empty} from '../../../components/States';
import {Txt} from '../../../components/Txt';
import {useDevice} from '../../../context/DeviceContext';
import {useTill} from '../../../context/TillContext';
import {useOnHand, useOpenOutlets} from '../../../hooks/useCatalogue';
import {useSubmit} from '../../../hooks/useSubmit';
import {useText} from '../../../i18n/useText';
import {SelectBox} from '../../../platform/SelectBox';
import {intentOf, isFaulty, readLine, type Costs, type FormKind, type ReadLine} from '../forms';
import {findItems, titleIn} from '../items';
import {useStockDraft} from '../useStockDraft';
import {MOVEMENT_ICONS} from './LedgerEntry';
import {LevelRow} from './LevelRow';
import {LineCard} from './LineCard';

interface Props {
  kind: FormKind;
  products: Product[];
  costs: Costs;
  onCosts: (costs: Costs) => void;
  onSaved: () => void;
}

export function StockForm({kind, products, costs, onCosts, onSaved}: Props) {
  const t = useText();
  const submit = useSubmit();
  const {store} = useDevice();
  const onHand = useOnHand();
  const here = useTill().outlet;
  const others = useOpenOutlets().filter(({id}) => id !== here.id);
  const {draft, change, add, changeLine, removeLine, end} = useStockDraft(kind);
  const [typed, setTyped] = useState('');
  const [focusId, setFocusId] = useState<string>();
  const [tried, setTried] = useState(false);
  const [discarding, setDiscarding] = useState(false);

  const found = useMemo(
    () => (typed.trim() ? findItems(products, typed) : null),
    [products, typed],
  );
  const lines = draft.lines.map(line => readLine(kind, line, costs));
  const destination =
    others.length === 1 ? others[0] : others.find(({id}) => id === draft.toOutletId);
  const nameOf = ({productId, variantId}: ReadLine) =>
    titleIn(store.get('product', productId), variantId);

  function take(item: CatalogueItem, scanned: boolean) {
    add(item, scanned);
    setFocusId(scanned ? undefined : item.variant.id);
    setTyped('');
  }
  function scan(code: string) {
    const [item, another] = findByCode(products, code);
    if (!item) return showWarning(t('stock.unknownCode', {code}));
    if (!another) return take(item, true);
    showWarning(t('stock.sharedCode'));
    setTyped(code);
  }
  useKeyboardScanner(scan);
  // On a phone a keyboard scanner types into the search box and presses Enter.
  function enter() {
    if (findByCode(products, typed).length > 0 || found?.length === 0) scan(typed);
    else if (found?.length === 1 && found[0]) take(found[0], false);
  }

  function clear() {
    end();
    if (kind === 'purchase') onCosts({});
    setTried(false);
    setDiscarding(false);
  }
  async function save() {
    setTried(true);
    const faulty = lines.find(isFaulty);
    if (faulty) return showWarning(t('stock.checkLine', {name: nameOf(faulty)}));
    if (kind === 'transfer' && !destination) return showWarning(t('stock.chooseOutlet'));
    if (!(await submit([intentOf(kind, draft, lines, destination?.id ?? '')]))) return;
    clear();
    showSuccess(t('common.saved'));
    onSaved();
  }

  const icon = MOVEMENT_ICONS[kind === 'transfer' ? 'transfer_out' : kind];
  if (kind === 'transfer' && others.length === 0)
    return <Empty icon={icon} message={t('stock.noOtherOutlet')} />;

  const [latest] = lines;
  const tally = (
    <Txt look="strong" className="text-center">
      {latest ? `${nameOf(latest)}: ${latest.line.quantity}` : t(`stock.${kind}.about`)}
    </Txt>
  );
  return (
    <>
      <View className="w-full max-w-3xl self-center px-4 pt-3">
        <SearchBar
          label={t('stock.addItem')}
          value={typed}
          onChangeText={setTyped}
          blurOnSubmit={false}
          onSubmitEditing={enter}
          trailing={<ScanButton onCode={scan} tally={tally} />}
        />
      </View>
      {found ? (
        <FlatList
          key="found"
          data={found}
          keyExtractor={({variant}) => variant.id}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={COLUMN}
          ListEmptyComponent={<Empty icon="magnify" message={t('stock.noTrackedMatch')} />}
          renderItem={({item}) => (
            <LevelRow
              item={item}
              qtyMilli={onHand(item.variant.id)}
              onPress={() => take(item, false)}
            />
          )}
        />
      ) : (
        <FlatList
          key="lines"
          data={lines}
          keyExtractor={({variantId}) => variantId}
          keyboardShouldPersistTaps="handled"
          windowSize={5}
          contentContainerClassName={COLUMN}
          ListHeaderComponent={
            kind === 'transfer' ? (
              <Labelled
                label={t('stock.toOutlet')}
                error={tried && !destination ? t('invalid.required') : undefined}>
                <SelectBox<string | null>
                  label={t('stock.toOutlet')}
                  options={[
                    ...(destination ? [] : [{value: null, label: t('stock.chooseOutlet')}]),
                    ...others.map(({id, name}) => ({value: id, label: name})),
                  ]}
                  value={destination?.id ?? null}
                  onChange={toOutletId => change(() => ({toOutletId}))}
                />
              </Labelled>
            ) : null
          }
          ListEmptyComponent={<Empty icon={icon} message={t(`stock.${kind}.about`)} />}
          renderItem={({item: read}) => (
            <LineCard
              kind={kind}
              read={read}
              cost={costs[read.variantId] ?? ''}
              onHand={onHand(read.variantId)}
              showErrors={tried}
              autoFocus={read.variantId === focusId && read.line.quantity === ''}
              onChange={changes => changeLine(read.variantId, changes)}
              onCost={cost => onCosts({...costs, [read.variantId]: cost})}
              onRemove={() => removeLine(read.variantId)}
            />
          )}
          ListFooterComponent={
            latest && kind !== 'adjust' ? (
              <Input
                label={t('stock.note')}
                maxLength={LIMITS.note}
                value={draft.note}
                onChangeText={note => change(() => ({note}))}
              />
            ) : null
          }
        />
      )}
      {latest && !found && (
        <View className="w-full max-w-3xl gap-2 self-center border-t border-line px-4 py-3">
          {kind === 'purchase' && (
            <FigureRow
              label={t('money.total')}
              value={formatRupiah(
                sum(lines, line =>
                  isFaulty(line) ? 0 : timesQuantity(line.unitCost ?? 0, line.qtyMilli),
                ),
              )}
            />
          )}
          <View className="flex-row gap-3">
            <Button
              kind="outline"
              className="flex-1"
              label={t('common.discard')}
              onPress={() => setDiscarding(true)}
            />
            <Button className="flex-[2]" label={t(`stock.${kind}.save`)} onPress={save} />
          </View>
        </View>
      )}
      {discarding && (
        <ConfirmSheet
          title={t('common.discardTitle')}
          message={t('common.discardBody')}
          confirmLabel={t('common.discard')}
          onConfirm={clear}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}
