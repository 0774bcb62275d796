import type {CartOrder} from '../../../hooks/useCart';
import type {ShowDialog} from '../dialogs';
import type {CartActions} from '../useCartActions';
import type {OrderFlow} from '../useOrderFlow';

/** What the Order screen hands to the panes and sheets that work on the cart. */
export interface OrderParts {
  cart: CartOrder;
  actions: CartActions;
  flow: OrderFlow;
  show: ShowDialog;
}
