import type {RangePreset, ReportType} from '@pos/core';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import {ReportRowScreen} from '../../screens/reports/ReportRowScreen';
import {ReportsScreen} from '../../screens/reports/ReportsScreen';
import type {ReportQuestion} from '../../services/reports';
import {STACK_OPTIONS} from '../view';

export type ReportScreens = {
  Report: {type?: ReportType; preset?: RangePreset | 'custom'} | undefined;
  /** What lies behind one row: its sales, or a product's variants. */
  ReportRow: ReportQuestion & {title: string};
};

export type ReportProps<Name extends keyof ReportScreens> = NativeStackScreenProps<
  ReportScreens,
  Name
>;

const Stack = createNativeStackNavigator<ReportScreens>();

export default function ReportStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Report" component={ReportsScreen} />
      <Stack.Screen name="ReportRow" component={ReportRowScreen} />
    </Stack.Navigator>
  );
}
