import { ERROR_STATUS, Refusal, type ErrorResponse } from '@echoes/core';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from 'fastify';

export const BODY_LIMIT_KB = 32;

const RETRY_SECONDS = { busy: 1, database_unavailable: 5 };
const ISSUES_SHOWN = 3;

/** Names the fields at fault: "length: Too small…; horizon: Invalid option…". */
export function describeInvalid(issues: FastifySchemaValidationError[], part: string): Error {
  const lines = issues.map(({ instancePath, message }) => {
    const path = instancePath.split('/').filter((key) => !/^\d*$/.test(key));
    return `${path.join('.') || part}${message?.startsWith('must ') ? '' : ':'} ${message}`;
  });
  return new Refusal('bad_request', `${[...new Set(lines)].slice(0, ISSUES_SHOWN).join('; ')}.`);
}

export function toRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal('too_large', `A request body may hold ${BODY_LIMIT_KB} kB.`);
  if (statusCode === 415) return new Refusal('bad_request', 'Send the body as application/json.');
  if (statusCode < 500) return new Refusal('bad_request', error.message);
  // The route's pattern stands in for the request, whose headers hold the installId.
  request.log.error({ err: error, route: `${request.method} ${request.routeOptions.url}` }, 'Request failed');
  return new Refusal('internal', 'The server failed to answer. Its log has the cause.');
}

/** Gives every failure the documented form. */
export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = toRefusal(error, request);
  if (code === 'busy' || code === 'database_unavailable') reply.header('retry-after', RETRY_SECONDS[code]);
  reply.code(ERROR_STATUS[code]).send({ error: { code, message } } satisfies ErrorResponse);
}
