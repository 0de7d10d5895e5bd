import { buildServer } from './serverBuild.ts';
import { buildWebIfOutdated } from './webBuild.ts';

await buildServer();
buildWebIfOutdated();
