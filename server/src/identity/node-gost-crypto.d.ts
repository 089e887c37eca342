declare module 'node-gost-crypto' {
  interface GostSign {
    generateKey(): { privateKey: ArrayBuffer; publicKey: ArrayBuffer };
    sign(privateKey: ArrayBuffer, data: ArrayBuffer): ArrayBuffer;
    verify(publicKey: ArrayBuffer, signature: ArrayBuffer, data: ArrayBuffer): boolean;
  }

  interface Certificate {
    subjectPublicKeyInfo: { algorithm: { namedCurve?: string }; subjectPublicKey: ArrayBuffer };
  }

  const library: {
    gostEngine: {
      getGostSign(algorithm: object): GostSign;
      getGostDigest(algorithm: object): { digest(data: ArrayBuffer): ArrayBuffer };
    };
    gostCrypto: { cert: { X509: new (der: ArrayBuffer) => Certificate } };
  };
  export default library;
}
