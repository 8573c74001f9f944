import { postFeed } from '@gym/core/contracts/feed';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { SideAnswer } from '../../model/sideThread';
import type { Context } from '../../service/context';
import { sideThreadWhileLive } from '../../service/live/ticks';

/** No gym's live classes send this much in a second. */
const BACKLOG_CHARACTERS = 256 * 1024;
/** A few hundred records, each of which may rescore a class. */
const RECORDS_CHARACTERS = 24 * 1024;
const RECORD_SECTION = /"(members|classes|attendance)"\s*:/;

/** A guess from the unparsed text. It decides where the work is done, never its result. */
function isBulkFeed(request: FastifyRequest, body: string): boolean {
  if (body.length < RECORDS_CHARACTERS) return false;
  const { url, config } = request.routeOptions;
  // The feed's other posts are an import's look-ups.
  if (url !== postFeed.path) return config.needs?.access === 'feed';
  return body.length > BACKLOG_CHARACTERS || RECORD_SECTION.test(body);
}

/** Takes an empty body as none, and keeps a gym's bulk records off a thread that has classes to serve. */
export function readJsonBodies(app: FastifyInstance, ctx: Context): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  const answeredAside = new WeakMap<FastifyRequest, Promise<SideAnswer>>();

  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, payload, done) => {
      if (payload === '') return done(null, undefined);
      const side = isBulkFeed(request, payload) && sideThreadWhileLive(ctx);
      if (!side) return parseJson(request, payload, done);
      const headers = {
        authorization: request.headers.authorization ?? '',
        'content-type': 'application/json',
        'x-request-id': request.id,
      };
      answeredAside.set(request, side.run({ url: request.url, headers, payload }));
      done(null, undefined);
    },
  );

  app.addHook('preValidation', (request, reply, done) => {
    const answer = answeredAside.get(request);
    if (!answer) return done();
    answer.then(
      ({ statusCode, payload }) =>
        void reply.code(statusCode).type('application/json').send(payload),
      done,
    );
  });
}
