import { generate } from 'selfsigned';

const DAY_MS = 24 * 60 * 60 * 1000;

export interface KeyPair {
  key: string;
  cert: string;
}

interface CertificateOptions {
  issuer?: KeyPair;
  isExpired?: boolean;
}

/** Creates a root authority, or an intermediate one when `issuer` is given. */
export async function createAuthority(name: string, issuer?: KeyPair): Promise<KeyPair> {
  const pem = await generate([{ name: 'commonName', value: name }], {
    keyType: 'ec',
    algorithm: 'sha256',
    ca: issuer,
    extensions: [
      { name: 'basicConstraints', cA: true, critical: true },
      { name: 'keyUsage', keyCertSign: true, critical: true },
    ],
  });
  return { key: pem.private, cert: pem.cert };
}

/** Creates a certificate for 127.0.0.1 and `*.tours.test`. It is self-signed without `issuer`. */
export async function createServerCertificate(options: CertificateOptions): Promise<KeyPair> {
  const pem = await generate([{ name: 'commonName', value: 'tours.test' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    ca: options.issuer,
    notBeforeDate: new Date(Date.now() - 2 * DAY_MS),
    notAfterDate: new Date(Date.now() + (options.isExpired ? -DAY_MS : DAY_MS)),
    extensions: [
      {
        name: 'subjectAltName',
        altNames: [
          { type: 2, value: '*.tours.test' },
          { type: 7, ip: '127.0.0.1' },
        ],
      },
    ],
  });
  return { key: pem.private, cert: pem.cert };
}
