export { AreaListScreen } from './screens/AreaListScreen';
export { AreaMapScreen } from './screens/AreaMapScreen';
