import {View} from 'react-native';
import {Icon} from './Icon';

export function Logo() {
  return (
    <View className="h-20 w-20 items-center justify-center self-center rounded-full bg-brand">
      <Icon name="storefront-outline" size={40} tone="white" />
    </View>
  );
}
