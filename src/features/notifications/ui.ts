export { InAppBanner } from './components/InAppBanner';
export { useNotificationNavigation } from './hooks/useNotificationNavigation';
