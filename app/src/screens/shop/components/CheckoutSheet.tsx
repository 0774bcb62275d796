import {
  formatRupiah,
  GUEST_LIMITS,
  guestDetailsSchema,
  hasAddressIfDelivered,
  normalizePhone,
  ORDER_TYPES,
  type CheckoutRequest,
  type ShopLink,
  type Storefront,
} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import * as z from 'zod';
import {Button, IconButton} from '../../../components/Button';
import {Banner, Card} from '../../../components/Card';
import {SegmentedField, TextField} from '../../../components/Fields';
import {Input} from '../../../components/Input';
import {Sheet} from '../../../components/Sheet';
import {Txt} from '../../../components/Txt';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {explain, translate, useText} from '../../../i18n/useText';
import {OFFLINE, RequestFailure} from '../../../sync/serverClient';
import {choicesIn, priceChoices, withPick, type Choice} from '../choices';
import {askShop} from '../guestApi';
import {emptyBasket} from '../useBasket';
import {PickStepper, type BasketProps} from './PickStepper';
import {Totals} from './Totals';

const schema = guestDetailsSchema
  .extend({
    phone: z
      .string()
      .trim()
      .refine(typed => typed === '' || normalizePhone(typed) !== null, {
        error: () => translate('shop.phoneInvalid'),
      }),
  })
  .refine(hasAddressIfDelivered, {path: ['address'], error: () => translate('invalid.required')});

function ChoiceRow({
  choice: {variantId, title: name, unitPrice, note},
  basket,
  onChange,
}: BasketProps & {choice: Choice}) {
  const t = useText();
  const [noting, setNoting] = useState(note !== '');
  return (
    <View className="gap-2">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Txt look="strong">{name}</Txt>
          <Txt tone="muted">{formatRupiah(unitPrice)}</Txt>
        </View>
        {!noting && (
          <IconButton
            icon="note-edit-outline"
            tone="muted"
            label={t('shop.addNote', {name})}
            onPress={() => setNoting(true)}
          />
        )}
        <PickStepper basket={basket} onChange={onChange} variantId={variantId} name={name} />
      </View>
      {noting && (
        <Input
          label={t('shop.note', {name})}
          value={note}
          maxLength={GUEST_LIMITS.note}
          onChangeText={typed => onChange(withPick(basket, variantId, {note: typed}))}
        />
      )}
    </View>
  );
}

export interface CheckoutProps extends BasketProps {
  link: ShopLink;
  shop: Storefront;
  /** The shop said no, so what the guest sees of it is out of date. */
  onRefused: () => unknown;
  onClose: () => void;
}

export default function CheckoutSheet({
  link,
  shop,
  onRefused,
  onClose,
  ...basketProps
}: CheckoutProps) {
  const t = useText();
  const {basket, onChange} = basketProps;
  const atTable = shop.tableLabel !== null;
  const {control, handleSubmit, watch, setError, formState} = useTypedForm(schema, {
    type: atTable ? 'dine_in' : 'takeaway',
    name: '',
    phone: '',
    address: '',
  });
  const type = watch('type');
  const choices = choicesIn(basket, shop);

  const place = handleSubmit(async ({phone, ...details}) => {
    const items = choices.map(({productId, variantId, quantity, note}) => ({
      productId,
      variantId,
      quantity,
      note,
    }));
    const body: CheckoutRequest = {
      ...details,
      phone: phone || null,
      id: basket.orderId,
      tableCode: atTable ? link.tableCode : null,
      items,
    };
    try {
      await askShop(link, {method: 'POST', path: '/orders', body});
      onClose();
      onChange(emptyBasket(basket.orderId));
    } catch (error) {
      const offline = error instanceof RequestFailure && error.code === OFFLINE;
      setError('root', {message: offline ? t('shop.offline') : explain(error)});
      if (!offline) onRefused();
    }
  });

  const footer = (
    <View className="flex-1 gap-3">
      {formState.errors.root?.message && <Banner message={formState.errors.root.message} />}
      <Button
        kind="success"
        label={t('shop.place')}
        busy={formState.isSubmitting}
        disabled={choices.length === 0}
        onPress={place}
      />
    </View>
  );
  return (
    <Sheet
      title={t('shop.cart')}
      subtitle={t('shop.payAtTill')}
      icon="cart-outline"
      onClose={onClose}
      footer={footer}>
      <Card>
        {choices.map(choice => (
          <ChoiceRow key={choice.variantId} choice={choice} {...basketProps} />
        ))}
        <Totals priced={priceChoices(choices, shop, type)} taxLabel={shop.charges.taxLabel} />
      </Card>
      {!atTable && (
        <SegmentedField
          control={control}
          name="type"
          label={t('shop.orderType')}
          options={ORDER_TYPES.map(value => ({value, label: t(`orderType.${value}`)}))}
        />
      )}
      <TextField control={control} name="name" label={t('shop.name')} autoComplete="name" />
      <TextField
        control={control}
        name="phone"
        label={t('shop.phone')}
        hint={t('shop.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      {type === 'delivery' && (
        <TextField
          control={control}
          name="address"
          label={t('shop.address')}
          multiline
          autoComplete="street-address"
        />
      )}
    </Sheet>
  );
}
