import type { RouteGroup } from '../http/route';

export const operatorRoutes: RouteGroup[] = [];
