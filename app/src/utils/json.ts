/** Undefined for text that is not JSON, so that a schema can refuse it like any other shape. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
