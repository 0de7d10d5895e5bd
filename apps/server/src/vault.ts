import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

/** Protects secrets with a key that is kept outside the database. */
export interface Vault {
  /** `context` names the owner and purpose, so that a sealed value is useless in another row. */
  seal(secret: string, context: string): string;
  open(sealed: string, context: string): string;
  /** A keyed digest: equal texts can be matched but not guessed. */
  digest(text: string): string;
}

const IV_BYTES = 12;
const TAG_BYTES = 16;

export function createVault(masterKey: Buffer): Vault {
  const keyFor = (use: string) => Buffer.from(hkdfSync('sha256', masterKey, '', use, 32));
  const sealKey = keyFor('seal');
  const digestKey = keyFor('digest');

  return {
    seal(secret, context) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', sealKey, iv).setAAD(Buffer.from(context));
      return Buffer.concat([iv, cipher.update(secret), cipher.final(), cipher.getAuthTag()]).toString(
        'base64url',
      );
    },
    open(sealed, context) {
      const bytes = Buffer.from(sealed, 'base64url');
      const decipher = createDecipheriv('aes-256-gcm', sealKey, bytes.subarray(0, IV_BYTES))
        .setAAD(Buffer.from(context))
        .setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]).toString();
    },
    digest: (text) => createHmac('sha256', digestKey).update(text).digest('base64url').slice(0, 22),
  };
}
