export { usePermissionStatus } from './hooks/usePermissionStatus';
