import type { RouteGroup } from '../http/route';
import { backupRoutes } from './backup';
import { feedLookupRoutes } from './feedLookup';

export const operatorRoutes: RouteGroup[] = [feedLookupRoutes, backupRoutes];
