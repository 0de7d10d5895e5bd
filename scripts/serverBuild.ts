import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const fromRoot = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const builtCli = fromRoot(manifest.bin['personal-finance-ai']);

/** Bundles our own workspaces and leaves packages out. Each command is a chunk, loaded only when it runs. */
export async function buildServer(): Promise<void> {
  const outdir = fromRoot('apps/server/dist');
  rmSync(outdir, { recursive: true, force: true });
  await build({
    entryPoints: [fromRoot('apps/server/src/cli.ts')],
    absWorkingDir: fromRoot(''),
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
}
