import { createECDH, createHash, createPrivateKey, sign } from 'node:crypto';
import type { PasskeyChallenge } from '@pfa/core/contracts/auth';
import { isoCBOR } from '@simplewebauthn/server/helpers';

type Cbor = Parameters<typeof isoCBOR.encode>[0];

const PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL = 0x40;

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const text = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const cbor = (...entries: [string | number, Cbor][]) => isoCBOR.encode(new Map(entries));

/** A passkey in software. The same seed gives the same key. */
export function authenticatorAt(origin: string, seed: string) {
  const secret = sha256(`key ${seed}`);
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(secret);
  const [x, y] = [curve.getPublicKey().subarray(1, 33), curve.getPublicKey().subarray(33)];
  const jwk = { kty: 'EC', crv: 'P-256', d: text(secret), x: text(x), y: text(y) };
  const rawId = sha256(`id ${seed}`);
  const id = text(rawId);

  const dataWith = (flags: number) =>
    Buffer.concat([sha256(new URL(origin).hostname), Buffer.from([flags, 0, 0, 0, 0])]);
  const clientData = (type: string, { options }: PasskeyChallenge) =>
    Buffer.from(JSON.stringify({ type, origin, challenge: (options as { challenge: string }).challenge }));
  const answer = ({ challengeId }: PasskeyChallenge, response: Record<string, string>) => ({
    challengeId,
    credential: { id, rawId: id, type: 'public-key', clientExtensionResults: {}, response },
  });

  return {
    create(challenge: PasskeyChallenge, format = 'none', statement: [string, Cbor][] = []) {
      const publicKey = cbor([1, 2], [3, -7], [-1, 1], [-2, new Uint8Array(x)], [-3, new Uint8Array(y)]);
      const credential = [Buffer.alloc(16), Buffer.from([0, rawId.length]), rawId, publicKey];
      const data = Buffer.concat([dataWith(PRESENT_AND_VERIFIED | HAS_CREDENTIAL), ...credential]);
      return answer(challenge, {
        clientDataJSON: text(clientData('webauthn.create', challenge)),
        attestationObject: text(
          cbor(['fmt', format], ['attStmt', new Map(statement)], ['authData', new Uint8Array(data)]),
        ),
      });
    },
    get(challenge: PasskeyChallenge) {
      const [data, client] = [dataWith(PRESENT_AND_VERIFIED), clientData('webauthn.get', challenge)];
      const key = createPrivateKey({ key: jwk, format: 'jwk' });
      return answer(challenge, {
        clientDataJSON: text(client),
        authenticatorData: text(data),
        signature: text(sign('sha256', Buffer.concat([data, sha256(client)]), key)),
      });
    },
  };
}
