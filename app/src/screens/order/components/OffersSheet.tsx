import {checkVoucher, choosablePromotions, offerTerms, Refusal, sortedByName} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {Banner, RowCard} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Input, Labelled} from '../../../components/Input';
import {ScanButton, useKeyboardScanner} from '../../../components/scan';
import {Sheet} from '../../../components/Sheet';
import {Txt} from '../../../components/Txt';
import {useDevice} from '../../../context/DeviceContext';
import {useLayout} from '../../../hooks/useLayout';
import {useRecords} from '../../../hooks/useRecords';
import {explain, useText} from '../../../i18n/useText';
import {describeOffer} from '../../offers/describe';
import {lapsedOffer, offerMoment} from '../orderFacts';
import type {OrderParts} from './parts';

function VoucherEntry({actions, show}: OrderParts) {
  const t = useText();
  const {store} = useDevice();
  const {desktop} = useLayout();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();

  function apply(code: string) {
    setTyped(code);
    if (code.trim() === '') return setProblem(t('invalid.required'));
    const voucher = checkVoucher(store, code, offerMoment(store));
    if (voucher instanceof Refusal) setProblem(explain(voucher));
    else if (actions.choose({voucher})) show(null);
  }
  useKeyboardScanner(apply);

  return (
    <>
      <Input
        label={t('order.voucherCode')}
        value={typed}
        error={problem}
        autoFocus={desktop}
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={<ScanButton onCode={apply} />}
        onChangeText={text => {
          setTyped(text);
          setProblem(undefined);
        }}
        onSubmitEditing={() => apply(typed)}
      />
      <Button kind="tinted" label={t('order.applyVoucher')} onPress={() => apply(typed)} />
    </>
  );
}

/** One promotion and one voucher. */
export function OffersSheet(parts: OrderParts) {
  const {cart, actions, show} = parts;
  const {promotion, voucher} = cart.terms;
  const t = useText();
  const {store} = useDevice();
  const running = choosablePromotions(useRecords('promotion'), offerMoment(store)).map(offerTerms);
  const offered = sortedByName([
    ...running.filter(({id}) => id !== promotion?.id),
    ...(promotion ? [promotion] : []),
  ]);
  const lapsed = lapsedOffer(store, cart);

  return (
    <Sheet icon="ticket-percent-outline" title={t('money.discount')} onClose={() => show(null)}>
      {lapsed && <Banner message={`${explain(lapsed)} ${t('order.removeLapsed')}`} />}
      <Labelled label={t('order.promotion')}>
        <View className="gap-2">
          {offered.map(offer => {
            const applied = offer === promotion;
            return (
              <RowCard
                key={offer.id}
                title={offer.name}
                subtitle={
                  applied
                    ? t('order.appliedPromotion', {offer: describeOffer(offer)})
                    : describeOffer(offer)
                }
                onPress={() => actions.choose({promotion: applied ? null : offer}) && show(null)}>
                <Icon
                  name={applied ? 'check-circle' : 'circle-outline'}
                  tone={applied ? 'successInk' : 'muted'}
                />
              </RowCard>
            );
          })}
          {offered.length === 0 && <Txt tone="muted">{t('order.noPromotions')}</Txt>}
        </View>
      </Labelled>
      {voucher ? (
        <Labelled label={t('order.voucher')}>
          <RowCard title={`${voucher.name} · ${voucher.code}`} subtitle={describeOffer(voucher)}>
            <IconButton
              icon="trash-can-outline"
              tone="dangerInk"
              label={t('order.removeVoucher')}
              onPress={() => actions.choose({voucher: null})}
            />
          </RowCard>
        </Labelled>
      ) : (
        <VoucherEntry {...parts} />
      )}
    </Sheet>
  );
}
