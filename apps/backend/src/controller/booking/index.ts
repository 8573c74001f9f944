import type { RouteGroup } from '../http/route';
import { noticeRoutes } from './notices';
import { scheduleRoutes } from './schedule';

export const bookingRoutes: RouteGroup[] = [scheduleRoutes, noticeRoutes];
