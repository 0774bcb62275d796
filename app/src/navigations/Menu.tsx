import {expectedCash, formatRupiah, can} from '@pos/core';
import {getFocusedRouteNameFromRoute, type NavigationState} from '@react-navigation/native';
import {memo} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../components/Icon';
import {Tappable} from '../components/Tappable';
import {Txt} from '../components/Txt';
import {useTill} from '../context/TillContext';
import {useOpenShift} from '../hooks/useOpenShift';
import {useSteady} from '../hooks/useSteady';
import {useText} from '../i18n/useText';
import {AccountActions} from '../screens/auth/components/AccountActions';
import type {ViewName} from './view';
import {isInMenu, useViews} from './views';

export interface MenuProps {
  state: NavigationState;
  onOpen: (name: ViewName) => void;
}

function CashOnHand() {
  const t = useText();
  const shift = useOpenShift();
  if (!shift) return null;
  return (
    <View className="flex-row items-center justify-between rounded-xl bg-black/20 px-3 py-2">
      <Txt look="small" tone="white">
        {t('shell.cashOnHand')}
      </Txt>
      <Txt look="money" tone="white">
        {formatRupiah(expectedCash(shift))}
      </Txt>
    </View>
  );
}

/** The drawer's content. It is redrawn for another view, and not for each step inside one. */
export function Menu({state, onOpen}: MenuProps) {
  const current = (state.routes[0] && getFocusedRouteNameFromRoute(state.routes[0])) ?? 'Home';
  return <MenuAt current={current} onOpen={useSteady({onOpen}).onOpen} />;
}

const MenuAt = memo(function MenuAt({
  current,
  onOpen,
}: {current: string} & Pick<MenuProps, 'onOpen'>) {
  const t = useText();
  const {business, outlet, staff} = useTill();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label={t('common.menu')}
      className="flex-1 bg-card"
      style={{paddingBottom: bottom}}>
      <View className="gap-3 bg-brand p-4" style={{paddingTop: top + 16}}>
        <View className="flex-row items-center gap-3">
          <View className="h-12 w-12 items-center justify-center rounded-full border-2 border-white/70 bg-black/20">
            <Icon name="storefront-outline" size={24} tone="white" />
          </View>
          <View className="flex-1">
            <Txt look="strong" tone="white" numberOfLines={1}>
              {business.name}
            </Txt>
            <Txt look="small" tone="white" numberOfLines={2}>
              {outlet.name} · {staff.name}
            </Txt>
          </View>
        </View>
        {/* A cashier counts the drawer blind, so only those who may read reports see this. */}
        {can(staff, ['reports']) && <CashOnHand />}
      </View>
      <ScrollView contentContainerClassName="grow p-2">
        {useViews()
          .filter(isInMenu)
          .map(({name, title, icon}) => {
            const active = name === current;
            return (
              <Tappable
                key={name}
                role="link"
                aria-current={active ? 'page' : undefined}
                onPress={() => onOpen(name)}
                className={`min-h-12 flex-row items-center gap-3 rounded-2xl px-3 ${active ? 'bg-brand/15' : ''}`}>
                <Icon name={icon} tone={active ? 'brandInk' : 'muted'} />
                <Txt tone={active ? 'brandInk' : 'ink'} className="flex-1 font-bold">
                  {t(title)}
                </Txt>
                {active && <View className="h-1.5 w-1.5 rounded-full bg-brandInk" />}
              </Tappable>
            );
          })}
        <View className="min-h-2 grow" />
        <View className="border-t border-line pt-2">
          <AccountActions />
        </View>
      </ScrollView>
    </View>
  );
});
