export { createNotificationService } from './services/notificationService';
export type { AppNotification, NotificationService } from './services/notificationService';
