import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { SignJWT } from 'jose';
import {
  INTERMEDIATE_EXTENSION_OID,
  LEAF_EXTENSION_OID,
} from '../../../src/adapters/stores/appleSignature.js';

const COMMON_NAME_OID = '2.5.4.3';
const ECDSA_WITH_SHA256_OID = '1.2.840.10045.4.3.2';
const DER_NULL = Uint8Array.of(5, 0);

export const generateEcKeys = () =>
  generateKeyPairSync('ec', { namedCurve: 'P-256' });

const buildName = commonName =>
  new x509.Name([
    new x509.RelativeDistinguishedName([
      new x509.AttributeTypeAndValue({
        type: COMMON_NAME_OID,
        value: new x509.AttributeValue({ utf8String: commonName }),
      }),
    ]),
  ]);

const buildExtension = (extnID, der) =>
  new x509.Extension({ extnID, extnValue: new OctetString(der) });

/** Without `issuer` the certificate is self-signed. */
const issueCertificate = ({
  name,
  issuer,
  isCa = false,
  extensionOids = [],
  notBefore = new Date('2020-01-01'),
  notAfter = new Date('2049-01-01'),
}) => {
  const { publicKey, privateKey } = generateEcKeys();
  const signer = issuer ?? { name, privateKey };
  const algorithm = new x509.AlgorithmIdentifier({
    algorithm: ECDSA_WITH_SHA256_OID,
  });
  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    serialNumber: Uint8Array.of(1).buffer,
    signature: algorithm,
    issuer: buildName(signer.name),
    subject: buildName(name),
    validity: new x509.Validity({ notBefore, notAfter }),
    subjectPublicKeyInfo: AsnConvert.parse(
      publicKey.export({ type: 'spki', format: 'der' }),
      x509.SubjectPublicKeyInfo,
    ),
    extensions: new x509.Extensions([
      buildExtension(
        x509.id_ce_basicConstraints,
        AsnConvert.serialize(new x509.BasicConstraints({ cA: isCa })),
      ),
      ...extensionOids.map(oid => buildExtension(oid, DER_NULL)),
    ]),
  });
  const signature = sign(
    'sha256',
    Buffer.from(AsnConvert.serialize(tbsCertificate)),
    signer.privateKey,
  );
  const der = AsnConvert.serialize(
    new x509.Certificate({
      tbsCertificate,
      signatureAlgorithm: algorithm,
      signatureValue: Uint8Array.from(signature).buffer,
    }),
  );
  return {
    name,
    privateKey,
    certificate: new X509Certificate(Buffer.from(der)),
  };
};

/** A chain shaped like the App Store's. `overrides.leaf` and `.intermediate` alter one certificate. */
export const createCertificateChain = (overrides = {}) => {
  const root = issueCertificate({ name: 'Test Root', isCa: true });
  const intermediate = issueCertificate({
    name: 'Test Intermediate',
    issuer: root,
    isCa: true,
    extensionOids: [INTERMEDIATE_EXTENSION_OID],
    ...overrides.intermediate,
  });
  const leaf = issueCertificate({
    name: 'Test Leaf',
    issuer: intermediate,
    extensionOids: [LEAF_EXTENSION_OID],
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.raw.toString('base64'),
  );

  return {
    x5c,
    rootCertificate: root.certificate.toString(),
    signPayload: (payload, { header, signingKey = leaf.privateKey } = {}) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: 'ES256', x5c, ...header })
        .sign(signingKey),
  };
};
