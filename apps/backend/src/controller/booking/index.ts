import type { RouteGroup } from '../http/route';

export const bookingRoutes: RouteGroup[] = [];
