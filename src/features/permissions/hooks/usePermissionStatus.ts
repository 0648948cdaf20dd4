import { useStore } from 'zustand';

import type { PermissionName, PermissionStatus } from '@/adapters';
import { useAppServices } from '@/context';

export function usePermissionStatus(name: PermissionName): PermissionStatus {
  return useStore(useAppServices().permissions.store, (statuses) => statuses[name]);
}
