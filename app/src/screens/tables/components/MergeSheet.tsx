import {isEditable} from '@pos/core';
import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Badge, Banner} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Sheet} from '../../../components/Sheet';
import {Empty} from '../../../components/States';
import {useSubmit} from '../../../hooks/useSubmit';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';
import {useFloor} from '../useFloor';
import {droppedMessage} from '../wording';
import {BillRow} from './TableSheets';

/** Any of the outlet's unpaid orders, at a table or not. */
export function MergeSheet({onClose}: {onClose: () => void}) {
  const t = useText();
  const submit = useSubmit();
  const {seats, bills} = useFloor();
  const [id] = useState(newId);
  const [ids, setIds] = useState<string[]>([]);
  const candidates = bills.filter(isEditable);
  const chosen = ids.flatMap(orderId => candidates.find(bill => bill.id === orderId) ?? []);
  const [target, ...sources] = chosen;
  const dropped = droppedMessage(chosen);
  const merge = async () => {
    if (
      target &&
      (await submit([
        {
          id,
          kind: 'order.merge',
          data: {targetId: target.id, sourceIds: sources.map(source => source.id)},
        },
      ]))
    )
      onClose();
  };
  return (
    <Sheet
      title={t('tables.merge')}
      subtitle={t('tables.mergeHint')}
      icon="call-merge"
      onClose={onClose}
      footer={
        <Button
          className="flex-1"
          label={t('tables.merge')}
          disabled={sources.length === 0}
          onPress={merge}
        />
      }>
      {dropped && <Banner accent="warning" message={dropped} />}
      {candidates.length < 2 ? (
        <Empty icon="receipt-text-outline" message={t('tables.mergeEmpty')} />
      ) : (
        candidates.map(bill => {
          const label = seats.find(({table}) => table.id === bill.tableIds[0])?.table.label;
          const isChosen = ids.includes(bill.id);
          return (
            <BillRow
              key={bill.id}
              bill={bill}
              title={label ? t('tables.name', {label}) : t(`orderType.${bill.terms.type}`)}
              onPress={() =>
                setIds(isChosen ? ids.filter(other => other !== bill.id) : [...ids, bill.id])
              }>
              {bill === target ? (
                <Badge label={t('tables.mergeTarget')} />
              ) : (
                <Icon
                  name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  tone="brandInk"
                />
              )}
            </BillRow>
          );
        })
      )}
    </Sheet>
  );
}
