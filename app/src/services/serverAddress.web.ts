/** The browser build is served by the server that it talks to. */
export function serverAddress(): string {
  return window.location.origin;
}
