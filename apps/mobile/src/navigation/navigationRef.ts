import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackRoutes } from '../utils/routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();
