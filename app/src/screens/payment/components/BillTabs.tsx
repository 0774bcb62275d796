import {formatRupiah, type Bill} from '@pos/core';
import {Chips} from '../../../components/Chips';
import {useText} from '../../../i18n/useText';

interface BillTabsProps {
  bills: Bill[];
  chosen: number;
  onChoose: (index: number) => void;
}

export function BillTabs({bills, chosen, onChoose}: BillTabsProps) {
  const t = useText();
  if (bills.length < 2) return null;
  const options = bills.map(({index, total, due, payments}) => {
    const state = due === 0 && payments.length > 0 ? t('payment.paid') : formatRupiah(total);
    return {value: index, label: `${t('split.bill', {number: index + 1})} · ${state}`};
  });
  return <Chips label={t('split.bills')} options={options} value={chosen} onChange={onChoose} />;
}
