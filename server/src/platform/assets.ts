import { fileURLToPath } from 'node:url';

// The build bundles every module into dist/ and copies the assets beside it.
const isBundled = import.meta.url.endsWith('.js');

function locate(bundled: string, source: string): string {
  return fileURLToPath(new URL(isBundled ? bundled : source, import.meta.url));
}

export const MIGRATIONS_FOLDER = locate('migrations', '../../migrations');
export const WEB_APP_FOLDER = locate('web', '../../../dist/web');
