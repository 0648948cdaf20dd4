export { createNotificationService } from './services/notificationService';
export type { NotificationService } from './services/notificationService';
