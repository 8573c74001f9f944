import type { RouteGroup } from '../http/route';

export const communityRoutes: RouteGroup[] = [];
