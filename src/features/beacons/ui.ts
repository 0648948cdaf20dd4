export { GuidanceHistoryList } from './components/GuidanceHistoryList';
export { GuidanceStatusBar } from './components/GuidanceStatusBar';
export { useWalkDeliveries } from './hooks/useWalkDeliveries';
export { NotificationDetailScreen } from './screens/NotificationDetailScreen';
