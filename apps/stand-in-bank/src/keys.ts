import 'reflect-metadata';
import { KeyObject, randomBytes, randomUUID, webcrypto } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { exportJWK, generateKeyPair, type JWK } from 'jose';

export const SOFTWARE_ID = '7f3a1c52-9b4e-4d6a-8c21-5e0f6a7b8c9d';
export const ORGANISATION_ID = '2b9d4e61-0c7a-4f38-9a55-1d8e3c6f7a20';

export interface Certificate {
  certPem: string;
  keyPem: string;
}

export interface Keys {
  caPem: string;
  server: Certificate;
  receiver: Certificate;
  otherReceiver: Certificate;
  /** One key signs for the directory and for every institution, since RSA keys are slow to make. */
  bankSigning: JWK;
  receiverSigning: JWK;
  receiverEncryption: JWK;
  cookieSecret: string;
  customerSecret: string;
}

const CURVE = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const AUTHORITY = 'CN=Stand-in Open Finance CA';
const VALIDITY = { notBefore: new Date('2020-01-01'), notAfter: new Date('2049-01-01') };

const newSecret = () => randomBytes(32).toString('hex');
const newCurveKeys = () => webcrypto.subtle.generateKey(CURVE, true, ['sign', 'verify']);

async function newRsaKey(alg: 'PS256' | 'RSA-OAEP', use: 'sig' | 'enc'): Promise<JWK> {
  const { privateKey } = await generateKeyPair(alg, { extractable: true });
  return { ...(await exportJWK(privateKey)), kid: randomUUID(), alg, use };
}

async function newCertificates() {
  const authorityKeys = await newCurveKeys();
  const authority = await x509.X509CertificateGenerator.createSelfSigned({
    ...VALIDITY,
    name: AUTHORITY,
    keys: authorityKeys,
    signingAlgorithm: CURVE,
    extensions: [new x509.BasicConstraintsExtension(true, 0, true)],
  });
  const issue = async (name: string, extensions: x509.Extension[] = []): Promise<Certificate> => {
    const { publicKey, privateKey } = await newCurveKeys();
    const certificate = await x509.X509CertificateGenerator.create({
      ...VALIDITY,
      subject: `CN=${name}`,
      issuer: AUTHORITY,
      publicKey,
      signingKey: authorityKeys.privateKey,
      signingAlgorithm: CURVE,
      extensions,
    });
    const keyPem = KeyObject.from(privateKey).export({ type: 'pkcs8', format: 'pem' }).toString();
    return { certPem: certificate.toString('pem'), keyPem };
  };
  const loopback = new x509.SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }]);
  return {
    caPem: authority.toString('pem'),
    server: await issue('stand-in-bank', [loopback]),
    receiver: await issue(SOFTWARE_ID),
    otherReceiver: await issue('another-receiver'),
  };
}

export async function generateKeys(): Promise<Keys> {
  const [bankSigning, receiverSigning, receiverEncryption, certificates] = await Promise.all([
    newRsaKey('PS256', 'sig'),
    newRsaKey('PS256', 'sig'),
    newRsaKey('RSA-OAEP', 'enc'),
    newCertificates(),
  ]);
  const secrets = { cookieSecret: newSecret(), customerSecret: newSecret() };
  return { ...certificates, bankSigning, receiverSigning, receiverEncryption, ...secrets };
}

export const publicHalf = ({ kty, n, e, kid, alg, use }: JWK): JWK => ({ kty, n, e, kid, alg, use });
