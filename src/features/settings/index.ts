export type { LicenceNotice, LicenceNotices } from './domain/licenceNotice';
