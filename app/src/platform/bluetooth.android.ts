import {Refusal} from '@pos/core';
import clone from '@ungap/structured-clone';
import {PermissionsAndroid, Platform} from 'react-native';
import Bluetooth from 'react-native-bluetooth-classic';
import {encodeEscPos} from '../services/printing/escPos';
import type {BluetoothPrinters} from './bluetooth';

// The encoder needs it, and Hermes has none.
globalThis.structuredClone ??= clone as typeof structuredClone;

const ANDROID_12 = 31;

async function requireBluetooth(): Promise<void> {
  if (Number(Platform.Version) >= ANDROID_12) {
    const answer = await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT,
    );
    if (answer !== PermissionsAndroid.RESULTS.GRANTED) throw new Refusal('bluetooth_denied');
  }
  if (!(await Bluetooth.isBluetoothEnabled())) throw new Refusal('bluetooth_off');
}

async function write(address: string, bytes: Uint8Array): Promise<boolean> {
  if (!(await Bluetooth.isDeviceConnected(address))) await Bluetooth.connectToDevice(address);
  const base64 = btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  return Bluetooth.writeToDevice(address, base64, 'base64');
}

export const bluetoothPrinters: BluetoothPrinters | null = {
  async paired() {
    await requireBluetooth();
    const devices = await Bluetooth.getBondedDevices();
    return devices.map(({name, address}) => ({name: name || address, address}));
  },
  async print(address, printout) {
    await requireBluetooth();
    if (await write(address, encodeEscPos(printout)).catch(() => false)) return;
    // A printer that was switched off leaves a dead link, which the next try must not reuse.
    await Bluetooth.disconnectFromDevice(address).catch(() => false);
    throw new Refusal('printer_unreachable');
  },
};
