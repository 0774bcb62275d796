import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {DRAWER_WIDTH} from '../hooks/useLayout';
import type {ShellProps} from './Shell';

const Side = createBottomTabNavigator();

/** The drawer needs Reanimated, which Windows lacks, so the menu is a bar at the left. */
export function Shell({Menu, Views}: ShellProps) {
  return (
    <Side.Navigator
      screenOptions={{headerShown: false, tabBarPosition: 'left'}}
      tabBar={({state, navigation}) => (
        <View style={{width: DRAWER_WIDTH}}>
          <Menu state={state} onOpen={screen => navigation.navigate('Views', {screen})} />
        </View>
      )}>
      <Side.Screen name="Views" component={Views} />
    </Side.Navigator>
  );
}

export const useOpenMenu = (): (() => void) | null => null;
