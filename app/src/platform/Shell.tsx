import {createDrawerNavigator} from '@react-navigation/drawer';
import {DrawerActions, useNavigation} from '@react-navigation/native';
import type {ComponentType} from 'react';
import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {DRAWER_WIDTH, useLayout} from '../hooks/useLayout';
import type {MenuProps} from '../navigations/Menu';

export interface ShellProps {
  Menu: ComponentType<MenuProps>;
  Views: ComponentType;
}

const Drawer = createDrawerNavigator();

/** The menu beside the views: a drawer that stays open on a desktop. */
export function Shell({Menu, Views}: ShellProps) {
  const {desktop} = useLayout();
  const {colors} = useTheme();
  return (
    <Drawer.Navigator
      screenOptions={{
        headerShown: false,
        drawerType: desktop ? 'permanent' : 'front',
        drawerStyle: {
          width: desktop ? DRAWER_WIDTH : 288,
          borderRightColor: colors.line,
          backgroundColor: colors.card,
        },
      }}
      drawerContent={({state, navigation}) => (
        // A closed drawer is only moved off screen, where the keyboard and screen readers would still find it.
        <View
          className={
            desktop || state.history.some(entry => entry.type === 'drawer')
              ? 'flex-1'
              : 'flex-1 web:invisible'
          }>
          <Menu
            state={state}
            onOpen={screen => {
              navigation.navigate('Views', {screen});
              navigation.closeDrawer();
            }}
          />
        </View>
      )}>
      <Drawer.Screen name="Views" component={Views} />
    </Drawer.Navigator>
  );
}

/** Null where the menu is always in view. */
export function useOpenMenu(): (() => void) | null {
  const navigation = useNavigation();
  return useLayout().desktop ? null : () => navigation.dispatch(DrawerActions.openDrawer());
}
