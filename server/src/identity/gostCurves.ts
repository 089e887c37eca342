import { weierstrass, type WeierstrassOpts } from '@noble/curves/abstract/weierstrass.js';

// The 256-bit curves of RFC 4357.

const CRYPTOPRO_A = {
  p: 0xfffffffffffffffffffffffffffffffffffffffffffffffffffffffffffffd97n,
  n: 0xffffffffffffffffffffffffffffffff6c611070995ad10045841b09b761b893n,
  h: 1n,
  a: 0xfffffffffffffffffffffffffffffffffffffffffffffffffffffffffffffd94n,
  b: 0xa6n,
  Gx: 1n,
  Gy: 0x8d91e471e0989cda27df505a453f2b7635294f2ddf23e3b122acc99c9e9f1e14n,
};

const CRYPTOPRO_B = {
  p: 0x8000000000000000000000000000000000000000000000000000000000000c99n,
  n: 0x800000000000000000000000000000015f700cfff1a624e5e497161bcc8a198fn,
  h: 1n,
  a: 0x8000000000000000000000000000000000000000000000000000000000000c96n,
  b: 0x3e1af419a269a5f866a7d3c25c3df80ae979259373ff2b182f49d4ce7e1bbc8bn,
  Gx: 1n,
  Gy: 0x3fa8124359f96680b83d1c3eb2c070e5c545c9858d03ecfb744bf8d717717efcn,
};

const CRYPTOPRO_C = {
  p: 0x9b9f605f5a858107ab1ec85e6b41c8aacf846e86789051d37998f7b9022d759bn,
  n: 0x9b9f605f5a858107ab1ec85e6b41c8aa582ca3511eddfb74f02f3a6598980bb9n,
  h: 1n,
  a: 0x9b9f605f5a858107ab1ec85e6b41c8aacf846e86789051d37998f7b9022d7598n,
  b: 0x805an,
  Gx: 0n,
  Gy: 0x41ece55743711a8c3cbf3783cd08c0ee4d4dc440d4641a8f366e550dfdb3bb67n,
};

/** By the names that node-gost-crypto reads from a certificate. */
const CURVES: Record<string, WeierstrassOpts<bigint>> = {
  'S-256-A': CRYPTOPRO_A,
  'S-256-B': CRYPTOPRO_B,
  'S-256-C': CRYPTOPRO_C,
  'X-256-A': CRYPTOPRO_A,
  'X-256-B': CRYPTOPRO_C,
};

export function gostCurve(name = '') {
  const parameters = CURVES[name];
  if (!parameters) throw new Error(`No GOST curve is named "${name}"`);
  return weierstrass(parameters);
}

export type GostCurve = ReturnType<typeof gostCurve>;
