export { useSightingCount } from './hooks/useSightingCount';
export { MySightingsScreen } from './screens/MySightingsScreen';
export { SightingFormScreen } from './screens/SightingFormScreen';
