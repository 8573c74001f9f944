import { getClassScreen } from '@gym/core/contracts/live';
import { sendHeartRate } from '@gym/core/contracts/readings';

import { readClassScreen } from '../../service/live/classScreen';
import { recordPhoneReadings } from '../../service/live/phoneReadings';
import type { RouteGroup } from '../http/route';
import { route } from '../http/route';

export const readingRoutes: RouteGroup = (app, ctx) => {
  route(app, sendHeartRate, ({ viewer, params, body }) =>
    recordPhoneReadings(ctx, viewer, params.id, body),
  );
  route(app, getClassScreen, ({ gym, params }) => readClassScreen(ctx, gym, params.id));
};
