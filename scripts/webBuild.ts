import { execSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { webBuildFolder } from '../apps/server/src/paths.ts';

const root = join(webBuildFolder, '../../..');
const SOURCE_FOLDERS = ['apps/mobile/src', 'apps/mobile/assets', 'packages/core/src'];
const SOURCE_FILES = ['index.tsx', 'app.config.ts', 'babel.config.json', 'metro.config.ts', 'package.json'];

function isOutdated(): boolean {
  const page = join(webBuildFolder, 'index.html');
  if (!existsSync(page)) return true;
  const builtAt = statSync(page).mtimeMs;
  const inFolders = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true, withFileTypes: true }),
  ).map((entry) => join(entry.parentPath, entry.name));
  const files = SOURCE_FILES.map((name) => join(root, 'apps/mobile', name));
  return [...inFolders, ...files].some((path) => statSync(path).mtimeMs > builtAt);
}

/** Builds aside and then swaps, so that demos started together never serve half a build. */
export function buildWebIfOutdated(): void {
  if (!isOutdated()) return;
  console.log("Building the app's web version. The first time takes a minute or two…");
  const staging = mkdtempSync(join(webBuildFolder, '../.dist-'));
  try {
    execSync(`npm run -s build:web -w @pfa/mobile -- --output-dir "${staging}"`, {
      cwd: root,
      stdio: 'inherit',
    });
    if (!isOutdated()) return;
    rmSync(webBuildFolder, { recursive: true, force: true });
    renameSync(staging, webBuildFolder);
  } finally {
    rmSync(staging, { recursive: true, force: true });
  }
}
