import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const POLICY = {
  contentSecurityPolicy: {
    directives: { imgSrc: ["'self'", 'data:', 'blob:'], upgradeInsecureRequests: null },
  },
};

/** Helmet's headers, worked out once: its Fastify plugin does so again for every request. */
export function addSecurityHeaders(app: FastifyInstance): void {
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  helmet(POLICY)(sample.req, sample, () => undefined);
  const headers = sample.getHeaders();
  app.addHook('onRequest', (request, reply, done) => {
    // No browser reads the feed's answers, and a live class gets one every second.
    if (request.routeOptions.config.needs?.access !== 'feed') reply.headers(headers);
    done();
  });
}
