import { runProgram } from '../apps/server/src/commands/program.ts';
import { buildWebIfOutdated } from './webBuild.ts';

await runProgram(['demo', ...process.argv.slice(2)], buildWebIfOutdated);
