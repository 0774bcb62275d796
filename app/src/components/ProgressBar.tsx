import {View} from 'react-native';

export function ProgressBar({label, percent}: {label: string; percent: number}) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 w-full overflow-hidden rounded-full bg-chip">
      <View className="h-full bg-brandInk" style={{width: `${percent}%`}} />
    </View>
  );
}
