import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import {TableSetupScreen} from '../../screens/tables/TableSetupScreen';
import {TablesScreen} from '../../screens/tables/TablesScreen';
import {STACK_OPTIONS} from '../view';

type TableScreens = {Floor: undefined; TableSetup: undefined};

declare module '../view' {
  interface ViewScreens {
    Tables: TableScreens;
  }
}

export type TablesProps = NativeStackScreenProps<TableScreens, 'Floor'>;

const Stack = createNativeStackNavigator<TableScreens>();

export default function TablesStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Floor" component={TablesScreen} />
      <Stack.Screen name="TableSetup" component={TableSetupScreen} />
    </Stack.Navigator>
  );
}
