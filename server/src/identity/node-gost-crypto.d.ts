declare module 'node-gost-crypto' {
  interface Certificate {
    subjectPublicKeyInfo: { algorithm: { namedCurve?: string }; subjectPublicKey: ArrayBuffer };
  }

  const library: {
    gostEngine: {
      getGostDigest(algorithm: object): { digest(data: ArrayBuffer): ArrayBuffer };
    };
    gostCrypto: { cert: { X509: new (der: ArrayBuffer) => Certificate } };
  };
  export default library;
}
