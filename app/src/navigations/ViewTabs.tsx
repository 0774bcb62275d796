import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {View} from 'react-native';
import {Icon} from '../components/Icon';
import {Tappable} from '../components/Tappable';
import {Txt} from '../components/Txt';
import {useLayout} from '../hooks/useLayout';
import {useText} from '../i18n/useText';
import {ViewFrame} from './ViewFrame';
import {useViews} from './views';

const Tabs = createBottomTabNavigator();
const MOST_TABS = 5;

function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const t = useText();
  const tabs = useViews()
    .filter(view => view.place === 'tab')
    .slice(0, MOST_TABS);
  const {desktop} = useLayout();
  const route = state.routes[state.index];
  const atCheckout = route && getFocusedRouteNameFromRoute(route) === 'Payment';
  if (desktop || atCheckout || tabs.length < 2)
    return <View className="bg-page" style={{height: insets.bottom}} />;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card"
      style={{paddingBottom: insets.bottom}}>
      {tabs.map(({name, title, icon}) => {
        const active = route?.name === name;
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={active}
            onPress={() => navigation.navigate<string>(name)}
            className="min-h-16 flex-1 items-center justify-center gap-0.5">
            <View className={`rounded-xl px-4 py-1 ${active ? 'bg-brand/15' : ''}`}>
              <Icon name={icon} tone={active ? 'brandInk' : 'muted'} />
            </View>
            <Txt
              look="small"
              tone={active ? 'brandInk' : 'muted'}
              numberOfLines={1}
              className="text-xs font-bold">
              {t(title)}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}

/** Every view is a tab, though the bar shows only the busiest. The drawer reaches the rest. */
export function ViewTabs() {
  const t = useText();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{headerShown: false}}
      screenLayout={({children}) => <ViewFrame>{children}</ViewFrame>}
      tabBar={props => <TabBar {...props} />}>
      {useViews().map(({name, title, component}) => (
        <Tabs.Screen key={name} name={name} component={component} options={{title: t(title)}} />
      ))}
    </Tabs.Navigator>
  );
}
