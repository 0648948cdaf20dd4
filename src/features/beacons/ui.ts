export { GuidanceHistoryList } from './components/GuidanceHistoryList';
export { GuidanceStatusBar } from './components/GuidanceStatusBar';
export { useWalkDeliveries } from './hooks/useWalkDeliveries';
export { BeaconCheckScreen } from './screens/BeaconCheckScreen';
export { NotificationDetailScreen } from './screens/NotificationDetailScreen';
