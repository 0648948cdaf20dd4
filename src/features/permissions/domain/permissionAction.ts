import type { PermissionStatus } from '@/adapters';

/** What grants a permission in full: the system's dialog, its settings, or nothing more. */
export function getPermissionAction({
  state,
  canAskAgain,
  isApproximate,
}: PermissionStatus): 'request' | 'openSystemSettings' | 'none' {
  if (state === 'granted') return isApproximate ? 'openSystemSettings' : 'none';
  return canAskAgain ? 'request' : 'openSystemSettings';
}
