export { getPermissionAction } from './domain/permissionAction';
export { createPermissionService, PERMISSION_NAMES } from './services/permissionService';
export type { PermissionService, PermissionStatuses } from './services/permissionService';
