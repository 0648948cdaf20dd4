export { clampValue } from './clampValue';
export { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from './durations';
export { groupByKey } from './groupByKey';
export { reportError, runDetached } from './reportError';
