import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** Black on white in either theme, with the quiet border that scanners need. */
export function QrCode({value, label, size = 240}: {value: string; label: string; size?: number}) {
  return (
    <View role="img" aria-label={label} className="self-center rounded-2xl bg-white p-5">
      <QRCode value={value} size={size} />
    </View>
  );
}
