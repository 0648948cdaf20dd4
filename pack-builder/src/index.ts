export { buildPack } from './buildPack';
export type { BuildOptions, BuildResult } from './buildPack';
export { InvalidContentError } from './problems';
export type { ContentProblem } from './problems';
export { runBuildCommand } from './runBuildCommand';
