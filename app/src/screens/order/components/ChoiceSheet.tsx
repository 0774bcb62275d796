import {useState} from 'react';
import {View} from 'react-native';
import {RowCard} from '../../../components/Card';
import {Sheet, type SheetProps} from '../../../components/Sheet';
import {Txt} from '../../../components/Txt';
import {useKeys} from '../../../hooks/useKeys';

interface Choice {
  id: string;
  title: string;
  subtitle?: string;
  figure?: string;
  onChoose: () => void;
}

interface ChoiceSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'icon' | 'onClose'> {
  choices: Choice[];
  initial?: number;
}

/** One tap, or the arrow keys and Enter, to choose. */
export function ChoiceSheet({choices, initial = 0, ...sheet}: ChoiceSheetProps) {
  const [marked, setMarked] = useState<number | null>(initial);
  useKeys(({key}) => {
    const step = {ArrowDown: 1, ArrowUp: -1}[key];
    if (step) setMarked(((marked ?? 0) + step + choices.length) % choices.length);
    // After Tab, Enter belongs to whichever button has the focus.
    if (key === 'Tab') setMarked(null);
    const chosen = key === 'Enter' && marked !== null ? choices[marked] : undefined;
    chosen?.onChoose();
    return step !== undefined || chosen !== undefined;
  });
  return (
    <Sheet {...sheet}>
      <View className="gap-1">
        {choices.map(({id, figure, onChoose, ...row}, index) => (
          <View
            key={id}
            className={`rounded-[18px] border-2 ${index === marked ? 'border-brandInk' : 'border-transparent'}`}>
            <RowCard {...row} onPress={onChoose}>
              {figure && <Txt look="money">{figure}</Txt>}
            </RowCard>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
