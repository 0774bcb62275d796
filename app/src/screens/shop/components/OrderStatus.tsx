import {
  formatQuantity,
  formatRupiah,
  guestTopic,
  pickupNumber,
  type GuestOrder,
  type ShopLink,
} from '@pos/core';
import {useEffect, type ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {Banner, Card, FigureRow, IconTile, type Accent} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {Failed, Loading} from '../../../components/States';
import {Txt} from '../../../components/Txt';
import {explain, useText} from '../../../i18n/useText';
import {listen} from '../../../services/socket';
import {useShopQuery} from '../guestApi';
import {SHOP_COLUMN} from './Catalogue';
import {Totals} from './Totals';

const STAGES = {
  pending_accept: ['timer-sand', 'warning'],
  accepted: ['pot-steam-outline', 'brand'],
  ready: ['bell-ring-outline', 'success'],
  completed: ['check-circle-outline', 'success'],
  rejected: ['close-circle-outline', 'danger'],
} satisfies Record<string, [IconName, Accent]>;

const stageOf = ({status}: GuestOrder) =>
  status in STAGES ? (status as keyof typeof STAGES) : 'rejected';
// A table's bill is paid without an event on this order's own topic.
const awaitsPayment = (order: GuestOrder) => !order.paid && stageOf(order) !== 'rejected';

export default function OrderStatus({
  link,
  orderId,
  taxLabel,
  children,
}: {
  link: ShopLink;
  orderId: string;
  taxLabel: string;
  children: ReactNode;
}) {
  const t = useText();
  const {answer: order, failure, refetch} = useShopQuery(link, `/orders/${orderId}`, awaitsPayment);
  useEffect(() => {
    const update = () => void refetch();
    return listen({
      serverUrl: link.serverUrl,
      topic: guestTopic(orderId),
      joinWith: {outletId: link.outletId},
      onJoin: update,
      onEvent: update,
    });
  }, [link, orderId, refetch]);

  const stage = order && stageOf(order);
  return (
    <ScrollView contentContainerClassName={SHOP_COLUMN}>
      {!order && (failure ? <Failed error={failure} onRetry={refetch} /> : <Loading />)}
      {order && stage && (
        <>
          {failure !== undefined && <Banner accent="warning" message={explain(failure)} />}
          <Card className="items-center py-8">
            <IconTile icon={STAGES[stage][0]} accent={STAGES[stage][1]} />
            <Txt look="caption" tone="muted">
              {t('shop.number', {number: pickupNumber(orderId)})}
            </Txt>
            <Txt role="status" look="figure" className="text-center">
              {t(`shop.status.${stage}`)}
            </Txt>
            {stage !== 'rejected' && (
              <Txt tone="muted">{t(order.paid ? 'shop.paid' : 'shop.payAtTill')}</Txt>
            )}
          </Card>
          <Card>
            {order.lines.map((line, index) => (
              <FigureRow
                key={index}
                label={`${formatQuantity(line.qtyMilli)} × ${line.title}`}
                value={formatRupiah(line.amount)}
              />
            ))}
            <Totals priced={order} taxLabel={taxLabel} />
          </Card>
        </>
      )}
      {children}
    </ScrollView>
  );
}
