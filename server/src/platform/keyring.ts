import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createPrivateKey,
  createPublicKey,
  createSecretKey,
  randomBytes,
  timingSafeEqual,
  type KeyObject,
} from 'node:crypto';

import type { KeySet, KeySets } from './keyFile';

const ID_END = 8;
const NONCE_END = ID_END + 12;
const TAG_END = NONCE_END + 16;

const derivedKeys = new WeakMap<KeySet, Map<string, KeyObject>>();

function derive(set: KeySet, purpose: string): KeyObject {
  const ofSet = derivedKeys.get(set) ?? new Map<string, KeyObject>();
  let key = ofSet.get(purpose);
  if (!key) {
    const secret = Buffer.from(set.secret, 'base64');
    key = createSecretKey(createHmac('sha256', secret).update(purpose).digest());
    derivedKeys.set(set, ofSet.set(purpose, key));
  }
  return key;
}

function hashWith(set: KeySet, purpose: string, text: string): string {
  const digest = createHmac('sha256', derive(set, `hash:${purpose}`)).update(text);
  return `${set.id}.${digest.digest('base64url')}`;
}

export function isSameSecret(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}

/** The key that was current when a value was sealed. */
export function keyIdOf(sealed: Buffer): string {
  return sealed.toString('ascii', 0, ID_END);
}

export interface EvidenceKey {
  keyId: string;
  privateKey: KeyObject;
  publicKey: KeyObject;
}

/** Everything it makes names its key, so keys can rotate. */
export class Keyring {
  constructor(private readonly sets: KeySets) {}

  /** The Ed25519 pair with this id, or else the current one. Undefined if there is no such key. */
  evidenceKey(keyId = this.sets[0].id): EvidenceKey | undefined {
    const set = this.sets.find(({ id }) => id === keyId);
    if (!set) return undefined;
    const privateKey = createPrivateKey(set.evidenceKey);
    return { keyId, privateKey, publicKey: createPublicKey(privateKey) };
  }

  get ids(): string[] {
    return this.sets.map(set => set.id);
  }

  /** AES-256-GCM. `owner` names the record, so a sealed value cannot be moved to another. */
  seal(plain: Buffer | string, owner: string): Buffer {
    const [set] = this.sets;
    const nonce = randomBytes(NONCE_END - ID_END);
    const cipher = createCipheriv('aes-256-gcm', derive(set, 'seal'), nonce);
    cipher.setAAD(Buffer.from(owner));
    const encrypted = [cipher.update(plain), cipher.final()];
    return Buffer.concat([Buffer.from(set.id), nonce, cipher.getAuthTag(), ...encrypted]);
  }

  open(sealed: Buffer, owner: string): Buffer {
    const id = keyIdOf(sealed);
    const set = this.sets.find(candidate => candidate.id === id);
    if (!set) throw new Error(`Key ${id} is not in the key file`);
    const nonce = sealed.subarray(ID_END, NONCE_END);
    const decipher = createDecipheriv('aes-256-gcm', derive(set, 'seal'), nonce);
    decipher.setAAD(Buffer.from(owner)).setAuthTag(sealed.subarray(NONCE_END, TAG_END));
    return Buffer.concat([decipher.update(sealed.subarray(TAG_END)), decipher.final()]);
  }

  /** A keyed hash, for values with too few possibilities for a plain one. */
  hash(purpose: string, text: string): string {
    return hashWith(this.sets[0], purpose, text);
  }

  /** The hash under each key, to look up one that may be older than a rotation. */
  allHashes(purpose: string, text: string): string[] {
    return this.sets.map(set => hashWith(set, purpose, text));
  }

  matches(purpose: string, text: string, hash: string): boolean {
    return this.allHashes(purpose, text).some(candidate => isSameSecret(hash, candidate));
  }
}
