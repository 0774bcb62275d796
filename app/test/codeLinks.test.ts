import {accessCodeLink} from '@pos/core';
import {expect, test} from 'vitest';
import {installedAppLink, readCodeLink} from '../src/utils/codeLinks';

const code = '7Q32-YR2Z-7T0Q';

test('both kinds of link read back, and other links are passed over', () => {
  const serverUrl = 'https://pos.example.com:8443/kopi';
  expect(readCodeLink(accessCodeLink(`${serverUrl}/`, code))).toEqual({code});
  expect(readCodeLink(`${serverUrl}/?utm_source=chat#code=${code}`)).toEqual({code});
  expect(readCodeLink(installedAppLink(serverUrl, code))).toEqual({code, serverUrl});
  for (const url of ['multioutletpos://', `${serverUrl}/#top`])
    expect(readCodeLink(url)).toBeNull();
});
