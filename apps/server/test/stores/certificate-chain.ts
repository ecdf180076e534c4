import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import { KJUR } from 'jsrsasign';

// Apple's library accepts only certificates that carry these extension OIDs.
const APPLE_INTERMEDIATE = '1.2.840.113635.100.6.2.1';
const APPLE_RECEIPT_SIGNER = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = '0500';

function createCertificate(name: string, { issuer, extensionOid, isAuthority = true }) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
  const signer = issuer ?? { name, privateKey };
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${signer.name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '450101000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: [
      { extname: 'basicConstraints', cA: isAuthority },
      ...(extensionOid ? [{ extname: extensionOid, extn: ASN1_NULL }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
  return { name, privateKey, pem: certificate.getPEM() };
}

/** A root, an intermediate and a leaf shaped like Apple's, and a way to sign as Apple does. */
export function createCertificateChain() {
  const root = createCertificate('root', {});
  const intermediate = createCertificate('intermediate', { issuer: root, extensionOid: APPLE_INTERMEDIATE });
  const leaf = createCertificate('leaf', {
    issuer: intermediate,
    extensionOid: APPLE_RECEIPT_SIGNER,
    isAuthority: false,
  });
  const x5c = [leaf, intermediate, root].map(({ pem }) => new X509Certificate(pem).raw.toString('base64'));
  return {
    rootCertificate: root.pem,
    sign: (payload: object) =>
      new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
