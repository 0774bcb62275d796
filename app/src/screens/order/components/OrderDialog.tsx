import {changedFields, formatRupiah, lineTitle, type CatalogueItem} from '@pos/core';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Txt} from '../../../components/Txt';
import {useDevice} from '../../../context/DeviceContext';
import {usePriceLevels} from '../../../hooks/useCatalogue';
import {useText} from '../../../i18n/useText';
import type {Destination, Dialog} from '../dialogs';
import {priceAt} from '../useCartActions';
import type {ItemEntry} from '../useItemEntry';
import {ChoiceSheet} from './ChoiceSheet';
import {ContactSheet} from './ContactSheet';
import {LineSheet} from './LineSheet';
import {MemberSheet} from './MemberSheet';
import {OffersSheet} from './OffersSheet';
import {OpenOrdersSheet} from './OpenOrders';
import type {OrderParts} from './parts';

const itemTitle = ({product, variant}: CatalogueItem) =>
  lineTitle({name: product.name, variantName: variant.name});

/** A product's variants, or the items that share a code. */
function ItemSheet({
  cart,
  show,
  entry,
  items,
}: OrderParts & {entry: ItemEntry; items: CatalogueItem[]}) {
  const t = useText();
  const {store} = useDevice();
  const [product, another] = new Set(items.map(item => item.product));
  const choices = items.map(item => {
    const price = priceAt(store, cart.terms.priceLevelId, item);
    return {
      id: item.variant.id,
      title: another ? itemTitle(item) : item.variant.name || item.product.name,
      figure: price === null ? t('order.noPrice') : formatRupiah(price),
      onChoose() {
        show(null);
        entry.pick(item);
      },
    };
  });
  return (
    <ChoiceSheet
      icon="shape-outline"
      title={product && !another ? product.name : t('order.whichItem')}
      subtitle={t(another ? 'order.sharedCode' : 'order.chooseVariant')}
      choices={choices}
      onClose={() => show(null)}
    />
  );
}

function LevelSheet({cart, actions, show}: OrderParts) {
  const t = useText();
  const levels = usePriceLevels();
  return (
    <ChoiceSheet
      icon="tag-outline"
      title={t('order.priceLevel')}
      subtitle={t('order.repriceHint')}
      initial={levels.findIndex(level => level.id === cart.terms.priceLevelId)}
      choices={levels.map(({id, name}) => ({
        id,
        title: name,
        onChoose: () => actions.chooseLevel(id) && show(null),
      }))}
      onClose={() => show(null)}
    />
  );
}

function LeaveSheet({flow, show, destination}: OrderParts & {destination: Destination | null}) {
  const t = useText();
  const footer = (
    <>
      <Button
        kind="quietDanger"
        className="flex-1"
        label={t('common.discard')}
        onPress={() => flow.turnTo(destination)}
      />
      <Button
        className="flex-[2]"
        label={t('order.saveOrder')}
        onPress={() => flow.saveAndTurnTo(destination)}
      />
    </>
  );
  return (
    <Sheet title={t('order.leaveTitle')} onClose={() => show(null)} footer={footer}>
      <Txt>{t('order.leaveBody')}</Txt>
    </Sheet>
  );
}

export function OrderDialog({
  dialog,
  entry,
  ...parts
}: OrderParts & {dialog: Dialog; entry: ItemEntry}) {
  const {cart, actions, show} = parts;
  const {store} = useDevice();
  const close = () => show(null);
  switch (dialog.name) {
    case 'item':
      return <ItemSheet {...parts} entry={entry} items={dialog.items} />;
    case 'weight':
      return (
        <LineSheet
          key={dialog.item.variant.id}
          weighed
          title={itemTitle(dialog.item)}
          onSave={({qtyMilli, note}) => actions.add(dialog.item, qtyMilli, note)}
          onClose={close}
        />
      );
    case 'line': {
      const line = cart.lines.find(({id}) => id === dialog.lineId);
      return (
        line && (
          <LineSheet
            title={lineTitle(line)}
            weighed={store.get('product', line.productId)?.soldByWeight ?? false}
            line={line}
            onSave={values => actions.change(line.id, changedFields(line, values))}
            onClose={close}
          />
        )
      );
    }
    case 'leave':
      return <LeaveSheet {...parts} destination={dialog.destination} />;
    case 'level':
      return <LevelSheet {...parts} />;
    case 'member':
      return <MemberSheet {...parts} />;
    case 'offers':
      return <OffersSheet {...parts} />;
    case 'contact':
      return <ContactSheet {...parts} />;
    case 'orders':
      return <OpenOrdersSheet {...parts} />;
  }
}
