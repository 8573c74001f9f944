import { postFeed } from '@gym/core/contracts/feed';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../service/context';
import { applyFeed } from '../service/feed/applyFeed';
import { route } from './http/route';

export function feedRoutes(app: FastifyInstance, ctx: Context): void {
  route(app, postFeed, ({ gym, body }) => applyFeed(ctx, gym, body));
}
