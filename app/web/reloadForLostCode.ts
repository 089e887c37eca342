/**
 * Retrying an import cannot help after a new build, or in a browser that remembers its failure.
 * Only a tap reloads, so it never loops, and only while the server is there to answer.
 */
export function reloadForLostCode(): void {
  window.addEventListener('vite:preloadError', () => {
    if (!navigator.userActivation.isActive) return;
    fetch(location.href, { method: 'HEAD', cache: 'no-store' }).then(
      ({ ok }) => ok && location.reload(),
      () => undefined,
    );
  });
}
