import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { SetupError } from '../platform/setupError';
import { TOKEN_ALGORITHMS, type TokenRules } from './accessToken';
import { gostHash, gostVerifier } from './gost';
import { type Portal, PORTAL_TIMEOUT_MS } from './portalClient';
import { CALLBACK_PATH } from './protocol';
import { programSigner, rsaVerifier, type Verify } from './signing';

const httpsUrl = z.url({ protocol: /^https$/, error: 'must be an https address' });

function readCertificate(path: string): X509Certificate | null {
  try {
    return new X509Certificate(readFileSync(path.trim()));
  } catch {
    return null;
  }
}

const certificateFile = z
  .string()
  .transform(readCertificate)
  .pipe(z.instanceof(X509Certificate, { error: 'must be a readable certificate in PEM or DER' }));

const command = z
  .string()
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue('must be a JSON list of the program and its arguments');
      return z.NEVER;
    }
  })
  .pipe(z.tuple([z.string().min(1)], z.string()))
  .refine(
    words => ['{in}', '{out}'].every(file => words.some(word => word.includes(file))),
    'must mention the files {in} and {out}',
  );

/** The production settings, by their names in the environment. The host has no default. */
export const portalSettings = z.object({
  ESIA_URL: httpsUrl.transform(url => url.replace(/\/$/, '')),
  ESIA_CLIENT_ID: z.string().min(1),
  ESIA_REDIRECT_URI: httpsUrl.endsWith(CALLBACK_PATH, `must end with ${CALLBACK_PATH}`),
  ESIA_CERTIFICATE: certificateFile,
  ESIA_SIGN_COMMAND: command,
  ESIA_SIGNATURE_REVERSED: z.stringbool().default(false),
  ESIA_TOKEN_ALGORITHM: z.enum(TOKEN_ALGORITHMS),
  ESIA_TOKEN_CERTIFICATES: z
    .string()
    .transform(paths => paths.split(','))
    .pipe(z.array(certificateFile)),
});
type PortalSettings = z.output<typeof portalSettings>;

function tokenKey(algorithm: TokenRules['algorithm'], certificate: X509Certificate): Verify {
  try {
    return algorithm === 'RS256' ? rsaVerifier(certificate.publicKey) : gostVerifier(certificate);
  } catch (cause) {
    const key = algorithm === 'RS256' ? 'an RSA key' : 'a GOST key on a CryptoPro curve';
    throw new SetupError(`Each of ESIA_TOKEN_CERTIFICATES must hold ${key}`, { cause });
  }
}

export function configuredPortal(settings: PortalSettings): Portal {
  const algorithm = settings.ESIA_TOKEN_ALGORITHM;
  return {
    clientId: settings.ESIA_CLIENT_ID,
    certificateHash: gostHash(settings.ESIA_CERTIFICATE.raw),
    sign: programSigner({
      command: settings.ESIA_SIGN_COMMAND,
      reversed: settings.ESIA_SIGNATURE_REVERSED,
    }),
    tokens: {
      // The portal names itself with plain http and a trailing slash.
      issuer: `http://${new URL(settings.ESIA_URL).host}/`,
      algorithm,
      keys: settings.ESIA_TOKEN_CERTIFICATES.map(certificate => tokenKey(algorithm, certificate)),
    },
    timeoutMs: PORTAL_TIMEOUT_MS,
    apiUrl: () => settings.ESIA_URL,
    addressesFor: () => ({ portalUrl: settings.ESIA_URL, redirectUri: settings.ESIA_REDIRECT_URI }),
  };
}
