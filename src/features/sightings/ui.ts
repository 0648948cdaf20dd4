export { useSightingCount } from './hooks/useSightingCount';
export { MySightingsScreen } from './screens/MySightingsScreen';
