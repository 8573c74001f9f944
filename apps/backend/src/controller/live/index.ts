import type { RouteGroup } from '../http/route';

export const liveRoutes: RouteGroup[] = [];
