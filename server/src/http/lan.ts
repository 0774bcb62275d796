import {X509Certificate} from 'node:crypto';
import {networkInterfaces} from 'node:os';
import QRCode from 'qrcode';
import {OperatorError, type Settings} from '../settings';
import type {LocalTls} from './localAuthority';
import {AUTHORITY_PATH} from './transport';

export const EVERY_ADDRESS = '0.0.0.0';

/** The names by which tills can reach this server, the likeliest first. */
export function lanAddresses({HOST, PUBLIC_URL, TLS_CERT, TLS_PROXY}: Settings): string[] {
  if (TLS_CERT || TLS_PROXY) {
    throw new OperatorError('--lan makes its own certificate. Unset TLS_CERT and TLS_PROXY.');
  }
  if (PUBLIC_URL) return [new URL(PUBLIC_URL).hostname];
  if (HOST.includes(':')) throw new OperatorError('--lan needs an IPv4 address in HOST, or none.');
  if (HOST !== EVERY_ADDRESS) return [HOST];
  const addresses = Object.values(networkInterfaces())
    .flatMap(cards => cards ?? [])
    .filter(({family, internal}) => family === 'IPv4' && !internal)
    .map(card => card.address);
  if (addresses.length === 0) {
    throw new OperatorError('This machine is on no network. Connect it to the Wi-Fi first.');
  }
  // Routers hand out 192.168 addresses; the others are more often a VPN's or a container's.
  const isWifi = (address: string) => Number(address.startsWith('192.168.'));
  return addresses.sort((a, b) => isWifi(b) - isWifi(a));
}

export async function trustSteps(url: string, {authority, replaced}: LocalTls): Promise<string> {
  const link = new URL(AUTHORITY_PATH, url).href;
  return `${replaced ? '\nThe certificate had to be replaced: every device must trust the new one.\n' : ''}
To connect a phone or tablet on this Wi-Fi, once for each device:

${await QRCode.toString(link, {type: 'terminal', small: true})}
1. Scan the code, or open ${link}
   Go on past the browser's warning, this one time, to download the certificate.
2. Install it, and check that its SHA-256 fingerprint is
   ${new X509Certificate(authority).fingerprint256}
   Android  Settings > Security > Encryption & credentials > Install a certificate > CA certificate
   iOS      Settings > Profile Downloaded > Install, then switch it on under
            General > About > Certificate Trust Settings
   Windows  Open the file > Install Certificate > Trusted Root Certification Authorities
3. Open ${url} in the browser, or type it as the server address in the app.

The certificate vouches for this server only. Reserve this machine's address in the router.`;
}
