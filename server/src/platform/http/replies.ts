/** A JSON reply that is already serialised. It is sent as it is, unchecked. */
export class SerialisedJson {
  constructor(readonly json: string | Buffer) {}
}

/** The reply of an endpoint with `download`. */
export interface Download {
  bytes: Buffer | string;
  /** ASCII, chosen by us. With a name, browsers save the file. */
  fileName?: string;
  /** `no-store` unless given. */
  cacheControl?: string;
}
