import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import {LedgerScreen} from '../../screens/stock/LedgerScreen';
import {StockScreen} from '../../screens/stock/StockScreen';
import {STACK_OPTIONS} from '../view';
import type {StockScreens} from './views';

export type StockProps<Name extends keyof StockScreens> = NativeStackScreenProps<
  StockScreens,
  Name
>;

const Stack = createNativeStackNavigator<StockScreens>();

export default function StockStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="StockHome" component={StockScreen} />
      <Stack.Screen name="Ledger" component={LedgerScreen} />
    </Stack.Navigator>
  );
}
