import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { webBuildFolder } from '../../apps/server/src/paths.ts';
import { buildWebIfOutdated } from '../../scripts/webBuild.ts';

/** The run serves its own copy of the web build, so that a rebuild by `npm start` can't swap files under it. */
export default function snapshotWebBuild(): () => void {
  buildWebIfOutdated();
  const copy = mkdtempSync(join(tmpdir(), 'pfa-web-'));
  cpSync(webBuildFolder, copy, { recursive: true });
  process.env.E2E_WEB_DIR = copy;
  return () => rmSync(copy, { recursive: true });
}
