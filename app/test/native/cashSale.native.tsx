import {expect, test} from '@jest/globals';
import {addDays, businessDay, OUTLET_DEFAULTS} from '@pos/core';
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {App} from '../../src/App';
import {reduxStore} from '../../src/features/store';
import {activeClient} from '../../src/services/clients';

// A view's code is compiled when it is first opened.
const patiently = {timeout: 240_000};

async function type(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values))
    fireEvent.changeText(await screen.findByLabelText(label, {}, patiently), text);
}

async function press(...names: (string | RegExp)[]) {
  for (const name of names) {
    const buttons = await screen.findAllByRole('button', {name, disabled: false}, patiently);
    fireEvent.press(buttons[buttons.length - 1]);
  }
}

test('a new owner rings up a cash sale', async () => {
  render(<App />);
  await press('New here? Create an account');
  await type({
    'Server address': process.env.POS_TEST_SERVER ?? '',
    'Your name': 'Sari',
    'E-mail': `${Platform.OS}@example.com`,
    Password: 'kopi-senja-2027',
  });
  await press('Create account');
  await type({'Business name': 'Kopi Senja', 'Outlet name': 'Braga'});
  await press('Create business', 'Products', 'Add product');
  await type({Name: 'Kopi Susu', 'Retail price': '22.000'});
  await press('Save');
  await screen.findByText('Rp22.000', {}, patiently);

  fireEvent.press(screen.getByRole('tab', {name: 'Order'}));
  await press(/Kopi Susu/, 'Pay');
  await type({'Opening float': '100.000'});
  await press('Open shift');
  await type({Tendered: '50.000'});
  await press('Confirm payment');
  await screen.findByText('Receipt', {}, patiently);
  expect(screen.getAllByText('Rp28.000').length).toBeGreaterThan(0);

  await waitFor(async () => {
    const day = businessDay(Date.now(), OUTLET_DEFAULTS);
    const report = await activeClient(reduxStore).request({
      path: '/reports/day',
      query: {from: addDays(day, -1), to: day},
    });
    expect(report).toMatchObject({totals: {total: 22_000}});
  }, patiently);
}, 900_000);
