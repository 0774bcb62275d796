import {formatRupiah, type ChartKind, type ChartPoint} from '@pos/core';
import {useState} from 'react';
import {Text, View, type GestureResponderEvent} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';
import {useLanguage, useText} from '../../i18n/useText';
import {Empty} from '../States';
import {Txt} from '../Txt';
import {drawChart} from './drawChart';
import {LINE_HEIGHT, type Drawing} from './drawing';
import {pointAt} from './timeline';

const MOST_SPOKEN_POINTS = 12;

// Captions are `Text`, because SVG has no text on Windows.
function Drawn({width, height, shapes, captions}: Drawing) {
  return (
    <View aria-hidden style={{pointerEvents: 'none'}}>
      <Svg width={width} height={height}>
        {shapes.map(({path, dashes, fill = 'none', ...paint}, index) => (
          <Path
            key={index}
            d={path}
            fill={fill}
            strokeDasharray={dashes}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...paint}
          />
        ))}
      </Svg>
      {captions.map(({text, x, y, width: room, align, color, size, bold}, index) => (
        <Text
          key={index}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          className={`absolute ${bold ? 'font-extrabold' : 'font-medium'}`}
          style={{
            left: x,
            top: y,
            width: room,
            color,
            textAlign: align,
            fontSize: size,
            lineHeight: size * LINE_HEIGHT,
          }}>
          {text}
        </Text>
      ))}
    </View>
  );
}

interface ChartProps {
  kind: ChartKind;
  /** Names the chart for screen readers. */
  title: string;
  points: ChartPoint[];
  /** What the dashed line stands for. */
  previousLabel?: string;
}

/** Amounts in rupiah. Touching a line or a bar reads out its point, which is at first the highest. */
export function Chart({kind, title, points, previousLabel}: ChartProps) {
  const t = useText();
  const language = useLanguage();
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const [touchedKey, setTouchedKey] = useState<string>();
  if (points.every(({value, previous}) => value === 0 && !previous))
    return <Empty icon="chart-box-outline" message={t('reports.nothingToChart')} />;

  const inTime = kind === 'line' || kind === 'bars';
  const canvas = {points, width, colors, language};
  const chosen =
    points.find(point => point.key === touchedKey) ??
    points.reduce((best, point) => (point.value > best.value ? point : best));
  const touch = ({nativeEvent}: GestureResponderEvent) =>
    setTouchedKey(pointAt(canvas, nativeEvent.locationX)?.key);
  const spoken = points.length > MOST_SPOKEN_POINTS ? [chosen] : points;

  return (
    <View className="gap-1">
      {inTime && (
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          <Txt look="small" tone="muted">
            {chosen.label}
          </Txt>
          <Txt look="money">{formatRupiah(chosen.value)}</Txt>
          {chosen.previous !== undefined && points.some(point => point.previous) && (
            <Txt look="small" tone="muted">
              {`╌ ${previousLabel ?? t('reports.before')} ${formatRupiah(chosen.previous)}`}
            </Txt>
          )}
        </View>
      )}
      <View
        accessible
        role="img"
        aria-label={`${title}: ${spoken.map(({label, value}) => `${label} ${formatRupiah(value)}`).join(', ')}`}
        className="overflow-hidden"
        // A screen that is out of view measures 0.
        onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setWidth(layout.width)}
        onStartShouldSetResponder={() => inTime}
        onResponderGrant={touch}
        onResponderMove={touch}>
        {width > 0 && <Drawn {...drawChart(kind, canvas, chosen.key)} />}
      </View>
    </View>
  );
}
