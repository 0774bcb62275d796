import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {MenuProvider} from 'react-native-popup-menu';
import {useTheme} from '../context/ThemeContext';
import {useTill} from '../context/TillContext';
import {Shell} from '../platform/Shell';
import {Menu} from './Menu';
import {ViewTabs} from './ViewTabs';

export function TillNavigator() {
  const {dark, colors} = useTheme();
  const {business} = useTill();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.brand,
        background: colors.page,
        card: colors.card,
        text: colors.ink,
        border: colors.line,
      },
    }),
    [dark, colors],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{formatter: () => business.name}}>
      <MenuProvider backHandler>
        <Shell Menu={Menu} Views={ViewTabs} />
      </MenuProvider>
    </NavigationContainer>
  );
}
