import {vars} from 'nativewind';
import {createContext, useContext, useMemo, type ReactNode} from 'react';
import {View} from 'react-native';
import {paletteFor, type Palette} from '../theme/palette';

interface Theme {
  dark: boolean;
  colors: Palette;
}

const ThemeContext = createContext<Theme>({dark: true, colors: paletteFor(true, null)});

export const useTheme = () => useContext(ThemeContext);

const channels = (hex: string) =>
  [1, 3, 5].map(start => parseInt(hex.slice(start, start + 2), 16)).join(' ');

/** Gives class names their colours. A modal needs its own, because the web draws it outside the app. */
export function ThemeSurface({children}: {children: ReactNode}) {
  const {colors} = useTheme();
  const style = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([name, hex]) => [`--${name}`, channels(hex)]),
        ),
      ),
    [colors],
  );
  return (
    <View style={style} className="flex-1">
      {children}
    </View>
  );
}

export function ThemeProvider({
  dark,
  brandColor = null,
  children,
}: {
  dark: boolean;
  brandColor?: string | null;
  children: ReactNode;
}) {
  const theme = useMemo(() => ({dark, colors: paletteFor(dark, brandColor)}), [dark, brandColor]);
  return (
    <ThemeContext value={theme}>
      <ThemeSurface>{children}</ThemeSurface>
    </ThemeContext>
  );
}
