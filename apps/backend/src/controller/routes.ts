import { accountRoutes } from './account';
import { bookingRoutes } from './booking';
import { communityRoutes } from './community';
import { feedRoutes } from './feed';
import { gymRoutes } from './gyms';
import type { RouteGroup } from './http/route';
import { liveRoutes } from './live';
import { operatorRoutes } from './operator';
import { progressRoutes } from './progress';
import { workoutRoutes } from './workouts';

export const PRODUCT_ROUTES: RouteGroup[] = [
  ...liveRoutes,
  gymRoutes,
  feedRoutes,
  workoutRoutes,
  ...accountRoutes,
  ...bookingRoutes,
  ...progressRoutes,
  ...communityRoutes,
  ...operatorRoutes,
];
