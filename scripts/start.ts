import { buildWebIfOutdated } from './webBuild.ts';

buildWebIfOutdated();
process.argv.splice(2, 0, 'demo');
await import('../apps/server/src/cli.ts');
