import type { RouteGroup } from '../http/route';
import { attendeeRoutes } from './attendees';
import { noticeRoutes } from './notices';
import { placeRoutes } from './places';
import { scheduleRoutes } from './schedule';

export const bookingRoutes: RouteGroup[] = [
  scheduleRoutes,
  placeRoutes,
  attendeeRoutes,
  noticeRoutes,
];
