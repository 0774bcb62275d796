import {useEffect} from 'react';
import {showFailure} from '../../components/notices';
import {useDevice} from '../../context/DeviceContext';
import {usePrint} from '../../hooks/usePrint';

/** Starts a sale's automatic prints, also when the next scan comes before its panel is drawn. */
export function usePrintAfterSale(soldId: string | undefined): void {
  const {store} = useDevice();
  const {afterSale} = usePrint();
  useEffect(() => {
    async function print(saleId: string) {
      const sale = await store.fetch('sale', saleId);
      if (sale) afterSale(sale, (await store.fetch('order', sale.orderId)) !== undefined);
    }
    if (soldId) print(soldId).catch(showFailure);
  }, [soldId, store, afterSale]);
}
