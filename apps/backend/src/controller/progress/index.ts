import type { RouteGroup } from '../http/route';
import { figureRoutes } from './figures';

export const progressRoutes: RouteGroup[] = [figureRoutes];
