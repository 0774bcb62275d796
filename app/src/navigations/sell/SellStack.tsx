import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import {OrderScreen} from '../../screens/order/OrderScreen';
import {PaymentScreen} from '../../screens/payment/PaymentScreen';
import {STACK_OPTIONS} from '../view';

type SellScreens = {
  /**
   * `orderId` reopens a saved order, `tableId` starts a dine-in order there, and `soldId` shows the
   * sale that was just completed.
   */
  Order: {orderId?: string; tableId?: string; soldId?: string} | undefined;
  /** Takes payment for the order in the cart. */
  Payment: undefined;
};

declare module '../view' {
  interface ViewScreens {
    Sell: SellScreens;
  }
}

export type SellProps<Name extends keyof SellScreens> = NativeStackScreenProps<SellScreens, Name>;

const Stack = createNativeStackNavigator<SellScreens>();

export function SellStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Order" component={OrderScreen} />
      <Stack.Screen name="Payment" component={PaymentScreen} />
    </Stack.Navigator>
  );
}
