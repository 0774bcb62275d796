import {createCipheriv, createDecipheriv, createHash, randomBytes} from 'node:crypto';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {OperatorError, type Settings} from '../settings';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** The key stays out of the database, so a copy of the database gives no credentials away. */
export function keyInDataDir({DATA_DIR, DATABASE_URL}: Settings): string {
  if (DATABASE_URL) {
    throw new OperatorError(
      'QRIS_KEY is needed with DATABASE_URL and QRIS_ACQUIRERS. Give every server the same value, made with: openssl rand -base64 32',
    );
  }
  const file = join(DATA_DIR, 'qris.key');
  if (!existsSync(file))
    writeFileSync(file, randomBytes(32).toString('base64'), {mode: 0o600, flush: true});
  return readFileSync(file, 'utf8').trim();
}

/** Encrypts text for one business, so that it cannot be opened as another's. */
export class Vault {
  private readonly key: Buffer;

  constructor(secret: string) {
    this.key = createHash('sha256').update(secret).digest();
  }

  seal(businessId: string, text: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.key, nonce).setAAD(Buffer.from(businessId));
    const body = Buffer.concat([cipher.update(text), cipher.final()]);
    return Buffer.concat([nonce, cipher.getAuthTag(), body]).toString('base64');
  }

  /** Null when it was sealed with another key. */
  open(businessId: string, sealed: string): string | null {
    const bytes = Buffer.from(sealed, 'base64');
    const bodyStart = NONCE_BYTES + TAG_BYTES;
    const decipher = createDecipheriv(CIPHER, this.key, bytes.subarray(0, NONCE_BYTES))
      .setAAD(Buffer.from(businessId))
      .setAuthTag(bytes.subarray(NONCE_BYTES, bodyStart));
    const text = decipher.update(bytes.subarray(bodyStart));
    try {
      return Buffer.concat([text, decipher.final()]).toString();
    } catch {
      return null;
    }
  }
}
