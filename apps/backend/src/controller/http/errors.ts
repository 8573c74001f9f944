import type { ErrorEnvelope } from '@gym/core/contracts/common';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { notFound, Refusal } from '../../model/refusal';

const ISSUES_LISTED = 20;

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.validationContext === 'params') return notFound('record');
  if (error.validation) {
    const issues = error.validation.slice(0, ISSUES_LISTED).map(({ instancePath, message }) => ({
      field: instancePath.slice(1).replaceAll('/', '.'),
      message,
    }));
    const message = [issues[0]?.field, issues[0]?.message].filter(Boolean).join(': ');
    return new Refusal(400, 'invalid_request', message, { details: { issues } });
  }
  const status = error.statusCode ?? 500;
  if (status === 413)
    return new Refusal(413, 'body_too_large', 'That is too much to send at once.');
  if (status === 415)
    return new Refusal(415, 'unsupported_media_type', 'Send the body as application/json.');
  if (status === 404) return notFound('page');
  return status < 500
    ? new Refusal(status, 'invalid_request', 'That request could not be read.')
    : null;
}

/** The one place where a failure becomes an answer. */
export function answerError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const expected = refusalFor(error as FastifyError);
  if (!expected)
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  const { status, code, message, extras } =
    expected ?? new Refusal(500, 'internal_error', 'Something went wrong on our side. Try again.');
  const envelope: ErrorEnvelope = { code, message, requestId: request.id, details: extras.details };
  if (extras.retryAfterSec) reply.header('retry-after', extras.retryAfterSec);
  reply.header('x-request-id', request.id).code(status).send(envelope);
}
