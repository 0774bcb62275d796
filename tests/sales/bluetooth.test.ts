import {beforeEach, expect, test, vi} from 'vitest';
import {bluetoothPrinters} from '../../app/src/platform/bluetooth.android';
import {decodeEscPos} from './escPosDecoder';

// A stand-in for the phone, after the documented API of react-native-bluetooth-classic.
const phone = vi.hoisted(() => ({
  permission: 'granted',
  radioOn: true,
  link: 'none' as 'none' | 'live' | 'dead',
  received: [] as Buffer[],
}));

// Hermes has none.
vi.hoisted(() => vi.stubGlobal('structuredClone', undefined));

vi.mock('react-native', () => ({
  Platform: {Version: 34},
  PermissionsAndroid: {
    PERMISSIONS: {BLUETOOTH_CONNECT: 'connect'},
    RESULTS: {GRANTED: 'granted'},
    request: async () => phone.permission,
  },
}));

vi.mock('react-native-bluetooth-classic', () => ({
  default: {
    isBluetoothEnabled: async () => phone.radioOn,
    isDeviceConnected: async () => phone.link !== 'none',
    connectToDevice: async () => void (phone.link = 'live'),
    disconnectFromDevice: async () => void (phone.link = 'none'),
    async writeToDevice(_address: string, data: string, encoding: BufferEncoding) {
      if (phone.link !== 'live') throw new Error('Broken pipe');
      phone.received.push(Buffer.from(data, encoding));
      return true;
    },
  },
}));

beforeEach(() => {
  Object.assign(phone, {permission: 'granted', radioOn: true, link: 'none', received: []});
});

const print = async () =>
  bluetoothPrinters?.print('66:22:AA:00:00:01', {
    slip: [{text: 'Kopi Susu', value: '22.000'}],
    columns: 32,
    openDrawer: true,
  });

test('a link that died is dropped, so that the next try prints the slip once', async () => {
  phone.link = 'dead';
  await expect(print()).rejects.toMatchObject({code: 'printer_unreachable'});
  await print();

  const printed = phone.received.map(bytes => decodeEscPos(bytes));
  expect(printed).toMatchObject([{drawerKicks: 1}]);
  expect(printed[0]?.lines.map(({text}) => text)).toContain('Kopi Susu'.padEnd(26) + '22.000');
});

test.each([
  [{permission: 'never_ask_again'}, 'bluetooth_denied'],
  [{radioOn: false}, 'bluetooth_off'],
])('with %j printing says %s', async (state, code) => {
  Object.assign(phone, state);
  await expect(print()).rejects.toMatchObject({code});
});
