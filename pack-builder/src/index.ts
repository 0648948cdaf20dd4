export { buildPack } from './buildPack';
export type { BuildResult } from './buildPack';
export { runBuildCommand } from './runBuildCommand';
