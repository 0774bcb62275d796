import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {useTheme} from '../context/ThemeContext';
import type {Tone} from './Txt';

/** Write names out in full: the web build keeps only the glyphs that it finds in the source. */
export type IconName = MaterialDesignIconsIconName;

export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = 'ink',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tone === 'white' ? '#FFFFFF' : colors[tone]}
    />
  );
});
