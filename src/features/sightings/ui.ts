export { SpeciesSightingList } from './components/SpeciesSightingList';
export { SpeciesSummaryCells } from './components/SpeciesSummary';
export { useSeenSpeciesIds } from './hooks/useSeenSpeciesIds';
export { useSightingCount } from './hooks/useSightingCount';
export { useWalkAreaId } from './hooks/useWalkAreaId';
export { MySightingsScreen } from './screens/MySightingsScreen';
export { SightingFormScreen } from './screens/SightingFormScreen';
