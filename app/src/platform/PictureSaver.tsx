import {useRef} from 'react';
import {View} from 'react-native';
import Svg, {G, Path, Rect, Text} from 'react-native-svg';
import {asSvgText, type PictureSaverProps} from '../components/charts/picture';
import {saveFile} from './files';

/** Saves the picture once, as a PNG. A phone has to draw it first, which it does out of sight. */
export function PictureSaver({name, picture, onSaved, onFailure}: PictureSaverProps) {
  const svg = useRef<Svg>(null);
  const {width, height, margin, ground, layers} = picture;
  const save = (content: string) =>
    void saveFile({name: `${name}.png`, mimeType: 'image/png', encoding: 'base64', content}).then(
      onSaved,
      onFailure,
    );
  return (
    <View
      aria-hidden
      collapsable={false}
      style={{position: 'absolute', width, height, opacity: 0, pointerEvents: 'none'}}
      onLayout={() => svg.current?.toDataURL(save)}>
      <Svg ref={svg} width={width} height={height}>
        <Rect width={width} height={height} fill={ground} />
        {layers.map(({top, shapes, captions}) => (
          <G key={top} transform={`translate(${margin} ${top})`} strokeLinecap="round">
            {shapes.map(({path, dashes, fill = 'none', ...paint}, index) => (
              <Path key={index} d={path} fill={fill} strokeDasharray={dashes} {...paint} />
            ))}
            {captions.map(asSvgText).map(({text, ...placing}, index) => (
              <Text key={index} {...placing}>
                {text}
              </Text>
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
