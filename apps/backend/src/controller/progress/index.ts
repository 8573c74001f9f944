import type { RouteGroup } from '../http/route';

export const progressRoutes: RouteGroup[] = [];
