import {useEffect, useEffectEvent, useState} from 'react';
import {PermissionsAndroid, Platform, StyleSheet} from 'react-native';
import CameraKit, {Camera, CameraType} from 'react-native-camera-kit';
import type {CameraProps} from './cameraTypes';

async function askForCamera(): Promise<boolean> {
  if (Platform.OS === 'ios') return CameraKit.requestDeviceCameraAuthorization();
  const answer = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.CAMERA);
  return answer === PermissionsAndroid.RESULTS.GRANTED;
}

export default function CodeCamera({onCode, onUnavailable}: CameraProps) {
  const [allowed, setAllowed] = useState(false);
  const giveUp = useEffectEvent(onUnavailable);
  useEffect(() => {
    askForCamera().then(
      granted => (granted ? setAllowed(true) : giveUp()),
      () => giveUp(),
    );
  }, []);
  if (!allowed) return null;
  return (
    <Camera
      scanBarcode
      cameraType={CameraType.Back}
      scanThrottleDelay={200}
      style={StyleSheet.absoluteFill}
      onReadCode={event => onCode(event.nativeEvent.codeStringValue)}
      onError={onUnavailable}
    />
  );
}
