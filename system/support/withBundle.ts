export { buildServer as setup } from '../../scripts/serverBuild.ts';
