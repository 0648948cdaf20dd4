export { createCallPlayerService } from './services/callPlayerService';
export type { CallPlayerService } from './services/callPlayerService';
