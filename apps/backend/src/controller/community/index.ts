import type { RouteGroup } from '../http/route';
import { chatRoutes } from './chat';
import { competeRoutes } from './compete';
import { rewardRoutes } from './rewards';
import { watchRoutes } from './watches';

export const communityRoutes: RouteGroup[] = [watchRoutes, competeRoutes, rewardRoutes, chatRoutes];
