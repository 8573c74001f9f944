import { accountRoutes } from './account';
import { bookingRoutes } from './booking';
import { communityRoutes } from './community';
import { gymRoutes } from './gyms';
import type { RouteGroup } from './http/route';
import { liveRoutes } from './live';
import { operatorRoutes } from './operator';
import { progressRoutes } from './progress';

export const PRODUCT_ROUTES: RouteGroup[] = [
  ...liveRoutes,
  gymRoutes,
  ...accountRoutes,
  ...bookingRoutes,
  ...progressRoutes,
  ...communityRoutes,
  ...operatorRoutes,
];
