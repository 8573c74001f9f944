import type { RouteGroup } from '../http/route';
import { exportRoutes } from './exports';
import { meRoutes } from './me';
import { signInRoutes } from './signIn';

export const accountRoutes: RouteGroup[] = [signInRoutes, meRoutes, exportRoutes];
