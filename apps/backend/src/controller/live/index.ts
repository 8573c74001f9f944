import type { RouteGroup } from '../http/route';
import { socketRoutes } from './socket';

export const liveRoutes: RouteGroup[] = [socketRoutes];
