import {amountIn, lastBillOf, Refusal, slipHtml, type Sale, type Slip} from '@pos/core';
import {useMemo} from 'react';
import {showFailure} from '../components/notices';
import {useTill} from '../context/TillContext';
import {useAppSelector} from '../features/hooks';
import {
  originalIssued,
  printEnded,
  printFailed,
  printQueued,
  saleHandled,
  type Printable,
  type PrintJob,
} from '../features/printing';
import {reduxStore} from '../features/store';
import {bluetoothPrinters} from '../platform/bluetooth';
import {printPage, type PrintedPage} from '../platform/printPage';
import {layOut, type Press} from '../services/printing/layOut';
import {newId} from '../utils/newId';
import {usePress} from './usePress';

const {dispatch} = reduxStore;
const printing = () => reduxStore.getState().printing;

export async function sendSlip(name: string, slip: Slip, openDrawer = false): Promise<void> {
  const {printer, columns} = printing();
  if (!bluetoothPrinters) return printPage({name, html: slipHtml(slip, columns)});
  if (!printer) throw new Refusal('no_printer');
  return bluetoothPrinters.print(printer.address, {slip, columns, openDrawer});
}

// A printer takes one job at a time.
let turn: Promise<void> = Promise.resolve();
const underWay = new Set<string>();

/** A job leaves the queue only once it was handed over. One that fails waits for a person. */
function run(press: Press, job: PrintJob, openDrawer = false): void {
  underWay.add(job.id);
  turn = turn.then(async () => {
    if (!printing().jobs.some(({id}) => id === job.id)) return;
    try {
      await sendSlip(`${job.what.kind}-${job.at}`, await layOut(press, job), openDrawer);
      dispatch(printEnded(job.id));
    } catch (error) {
      const fault = error instanceof Refusal ? error.code : 'print_failed';
      dispatch(printFailed({id: job.id, fault}));
      showFailure(new Refusal(fault));
    }
    underWay.delete(job.id);
  });
}

/** Only the first print of a sale or refund that was just made is not marked as a copy. */
function claimOriginal(id: string): boolean {
  if (printing().issuedIds.includes(id)) return false;
  dispatch(originalIssued(id));
  return true;
}

type Job<Kind> = Omit<Printable & {kind: Kind}, 'kind'>;

/** Nothing here throws or has to be awaited, so a printer can never hold up a sale. */
export function usePrint() {
  const press = usePress();
  const businessId = useTill().business.id;
  return useMemo(() => {
    function print(what: Printable, openDrawer = false) {
      const job = {id: newId(), businessId, at: press.store.now(), what, fault: null};
      run(press, job, openDrawer);
      dispatch(printQueued(job));
    }
    function kitchenSlip(job: Job<'kitchen'>) {
      if (printing().kitchenSlips && job.lines.length > 0) print({...job, kind: 'kitchen'});
    }
    function newReceipt(sale: Sale, bill?: number) {
      const original = claimOriginal(`${sale.id}/${bill}`);
      const tookCash = amountIn(sale.payments, 'cash') > 0;
      const openDrawer = original && tookCash && printing().opensDrawer;
      print({kind: 'sale', saleId: sale.id, copy: !original, bill}, openDrawer);
    }
    return {
      print,
      kitchenSlip,
      newReceipt,
      newRefund: (saleId: string, refundId: string) =>
        print({kind: 'refund', saleId, refundId, copy: !claimOriginal(refundId)}),
      bill: (job: Job<'bill'>) => print({...job, kind: 'bill'}),
      page: (page: PrintedPage) => void printPage(page).catch(showFailure),
      retry: (job: PrintJob) => run(press, job),
      /** What prints by itself, once. A saved order's kitchen slips went out as it was saved. */
      afterSale(sale: Sale, wasSaved: boolean) {
        if (printing().lastSoldId === sale.id) return;
        dispatch(saleHandled(sale.id));
        if (printing().autoPrint) newReceipt(sale, lastBillOf(sale));
        if (!wasSaved) kitchenSlip(kitchenJobOf(sale));
      },
    };
  }, [press, businessId]);
}

export const kitchenJobOf = ({id, orderId, lines}: Sale): Job<'kitchen'> => ({
  orderId,
  saleId: id,
  lines: lines.map(({id, qtyMilli}) => ({id, qtyMilli})),
});

/** This business's jobs that failed, or were cut off when the app last closed. Oldest first. */
export function useWaitingPrints(): PrintJob[] {
  const jobs = useAppSelector(state => state.printing.jobs);
  const businessId = useTill().business.id;
  return jobs.filter(job => job.businessId === businessId && (job.fault || !underWay.has(job.id)));
}
