import type { RouteGroup } from '../http/route';
import { controlRoutes } from './control';
import { readingRoutes } from './readings';
import { socketRoutes } from './socket';

export const liveRoutes: RouteGroup[] = [socketRoutes, controlRoutes, readingRoutes];
