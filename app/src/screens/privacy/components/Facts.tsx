import {View} from 'react-native';
import {Card, IconTile, type Accent} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {Txt} from '../../../components/Txt';

export interface Fact {
  icon: IconName;
  title: string;
  body: string;
  accent?: Accent;
}

/** A group of rows that explain, laid out like a group of settings. */
export function Facts({facts}: {facts: Fact[]}) {
  return (
    <Card className="gap-4">
      {facts.map(({icon, title, body, accent}) => (
        <View key={title} className="flex-row items-start gap-3">
          <IconTile icon={icon} accent={accent} />
          <View className="flex-1 gap-0.5">
            <Txt look="strong">{title}</Txt>
            <Txt tone="muted">{body}</Txt>
          </View>
        </View>
      ))}
    </Card>
  );
}
