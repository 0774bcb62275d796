import type {Slip, SlipRow} from '@pos/core';
import {View} from 'react-native';
import {CARD} from '../../../components/Card';
import {Txt} from '../../../components/Txt';

const LOOKS = {plain: 'body', bold: 'strong', large: 'title'} as const;

function Row({text, value, style, weight}: SlipRow) {
  if (style === 'rule') return <View className="my-1.5 border-t border-dashed border-hint" />;
  const look = LOOKS[weight ?? 'plain'];
  const inset = style === 'indented' ? 'pl-4' : '';
  const tone = style === 'indented' ? 'muted' : 'ink';
  if (value === undefined) {
    return (
      <Txt look={look} tone={tone} className={style === 'centred' ? 'text-center' : inset}>
        {text}
      </Txt>
    );
  }
  return (
    <View
      role="group"
      aria-label={text}
      className={`flex-row flex-wrap items-baseline gap-x-3 ${inset}`}>
      <Txt look={look} tone={tone} className="shrink">
        {text}
      </Txt>
      <Txt look={look} className="shrink grow text-right">
        {value}
      </Txt>
    </View>
  );
}

/** A slip on the screen, row for row as it prints. It takes focus so that keys can scroll it. */
export function Paper({slip}: {slip: Slip}) {
  return (
    <View testID="paper" tabIndex={0} className={`${CARD} gap-1 p-4`}>
      {slip.map((row, index) => (
        <Row key={index} {...row} />
      ))}
    </View>
  );
}
