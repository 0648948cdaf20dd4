import type { RouteFields } from '@yamabiko/schema';

import type { MediaConverter } from '../media';
import { convertRoute } from './convertRoute';

/** Increment `revision` when a code change alters the output. */
const ROUTE_SETTINGS = { revision: 2 };

export const routeConverter: MediaConverter<RouteFields> = {
  cacheKey: JSON.stringify({ route: ROUTE_SETTINGS }),
  convertSource: async (sourceBytes) => ({ fields: convertRoute(sourceBytes), files: new Map() }),
};
