export { SpeciesDetailScreen } from './screens/SpeciesDetailScreen';
