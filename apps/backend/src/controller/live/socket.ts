import websocket from '@fastify/websocket';
import { socketQuery } from '@gym/core/contracts/stream';

import { notFound } from '../../model/refusal';
import { OPEN_ROUTE } from '../http/guard';
import type { RouteGroup } from '../http/route';
import { converse } from './conversation';
import { badFrame, SocketOutlet } from './SocketOutlet';

// A client that ignores a close is cut off after `closeTimeout`, so it cannot hold up a shutdown.
const LIMITS = { maxPayload: 4096, closeTimeout: 2000 };

export const socketRoutes: RouteGroup = async (app, ctx) => {
  await app.register(websocket, {
    options: LIMITS,
    // These errors are a client's broken frames, which `ws` has already answered with a close.
    errorHandler: (err) => ctx.log.debug({ err }, 'a socket broke the protocol'),
  });

  // Open to the guard: the token comes in the first frame, so that it stays out of URLs.
  app.get('/live', { websocket: true, config: OPEN_ROUTE }, (socket, request) => {
    const outlet = new SocketOutlet(socket, request.raw.socket, ctx.log);
    const query = socketQuery.safeParse(request.query);
    if (query.success) return converse(ctx, socket, outlet, query.data);
    outlet.fail(query.error.issues[0]?.path[0] === 'classId' ? notFound('class') : badFrame());
  });
};
