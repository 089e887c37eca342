import { execFileSync } from 'node:child_process';
import { createPrivateKey, createPublicKey, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import Fastify from 'fastify';

import { freePort } from '../../../scripts/postgres';
import { createAuthority } from '../../src/demo/portal/authority';
import { protocolRoutes } from '../../src/demo/portal/protocolRoutes';
import { gostHash, gostVerifier } from '../../src/identity/gost';
import { createGostCredentials } from '../identity/gostEngine';
import { closingMessage, withChoice } from '../identity/portal';

function createRsaCertificate(folder: string) {
  const [keyPath, path] = [join(folder, 'portal.key'), join(folder, 'portal.pem')];
  const subject = ['-subj', '/CN=portal', '-addext', 'subjectAltName=IP:127.0.0.1'];
  const files = ['-keyout', keyPath, '-out', path];
  execFileSync('openssl', ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', ...subject, ...files], {
    stdio: 'pipe',
  });
  return { path, key: readFileSync(keyPath), cert: readFileSync(path) };
}

/** The stand-in as a separate HTTPS server, and the production settings that reach it. */
export async function startPortal(folder: string) {
  const { path, key, cert } = createRsaCertificate(folder);
  const ours = createGostCredentials(folder, 'client');
  const ourCertificate = new X509Certificate(readFileSync(ours.certificate));
  const port = await freePort();
  const origin = `https://127.0.0.1:${port}`;

  const now = () => new Date();
  const authority = await createAuthority(
    {
      id: 'DEALER',
      certificateHash: gostHash(ourCertificate.raw),
      verify: gostVerifier(ourCertificate),
    },
    now,
    {
      issuer: `http://127.0.0.1:${port}/`,
      keys: { privateKey: createPrivateKey(key), publicKey: createPublicKey(key) },
    },
  );
  const server = Fastify({ https: { key, cert }, forceCloseConnections: true });
  await protocolRoutes(server, authority, now);
  await server.listen({ host: '127.0.0.1', port });

  return {
    settings: {
      NODE_EXTRA_CA_CERTS: path,
      ESIA_URL: origin,
      ESIA_CLIENT_ID: 'DEALER',
      ESIA_REDIRECT_URI: `${origin}/identity/callback`,
      ESIA_CERTIFICATE: ours.certificate,
      ESIA_SIGN_COMMAND: JSON.stringify(ours.command),
      ESIA_TOKEN_ALGORITHM: 'RS256',
      ESIA_TOKEN_CERTIFICATES: path,
    },
    /** Approves at the portal, then takes the redirect to a node, as the proxy would. */
    async approve(url: string, nodeUrl: string) {
      const [response] = await once(get(withChoice(url), { ca: cert }), 'response');
      const body = await text(response);
      if (!response.headers.location) throw new Error(`The portal did not redirect: ${body}`);
      const { pathname, search } = new URL(response.headers.location);
      return closingMessage(nodeUrl + pathname + search);
    },
    close: () => server.close(),
  };
}
