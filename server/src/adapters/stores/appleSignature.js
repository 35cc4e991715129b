import { X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';

// Apple's root also certifies keys that developers hold. Only these extensions
// mark a chain as the App Store's own.
export const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

const CHAIN_LENGTH = 3;

const hasExtension = (certificate, oid) =>
  AsnConvert.parse(
    certificate.raw,
    Certificate,
  ).tbsCertificate.extensions?.some(extension => extension.extnID === oid);

const isIssuedBy = (certificate, issuer) =>
  issuer.ca &&
  certificate.checkIssued(issuer) &&
  certificate.verify(issuer.publicKey);

const isValidAt = (certificate, timeMs) =>
  Date.parse(certificate.validFrom) <= timeMs &&
  timeMs <= Date.parse(certificate.validTo);

/** Returns `[leaf, intermediate, root]`. The root inside `x5c` is never trusted. */
const verifyChain = (x5c, root) => {
  if (!Array.isArray(x5c) || x5c.length !== CHAIN_LENGTH) {
    throw new Error(`x5c must hold ${CHAIN_LENGTH} certificates`);
  }
  const [leaf, intermediate] = x5c
    .slice(0, 2)
    .map(entry => new X509Certificate(Buffer.from(String(entry), 'base64')));
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('x5c does not chain to the trusted root');
  }
  if (
    !hasExtension(leaf, LEAF_EXTENSION_OID) ||
    !hasExtension(intermediate, INTERMEDIATE_EXTENSION_OID)
  ) {
    throw new Error('x5c lacks an App Store extension');
  }
  return [leaf, intermediate, root];
};

/**
 * Returns a function that resolves with the payload of a JWS that the App Store
 * signed under `rootCertificate` (PEM), and rejects for any other input.
 */
export const createSignedDataReader = rootCertificate => {
  const root = new X509Certificate(rootCertificate);

  return async jws => {
    const chain = verifyChain(decodeProtectedHeader(jws).x5c, root);
    await compactVerify(jws, chain[0].publicKey, { algorithms: ['ES256'] });
    const payload = decodeJwt(jws);
    if (
      !chain.every(certificate => isValidAt(certificate, payload.signedDate))
    ) {
      throw new Error('A certificate is not valid at signedDate');
    }
    return payload;
  };
};
