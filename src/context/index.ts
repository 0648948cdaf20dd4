/** Gives components the services that the entry point created. */
import { createContext, use } from 'react';

// eslint-disable-next-line import/no-restricted-paths -- A type import adds no runtime dependency.
import type { AppServices } from '@/createAppServices';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices was called outside AppServicesContext');
  return services;
}
