import { messagesByField } from '@wendwell/core';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ZodError } from 'zod';

/** An answer other than success, with a message that the app can show. */
export class Refusal extends Error {
  constructor(statusCode, message, { fields, headers } = {}) {
    super(message);
    Object.assign(this, { statusCode, fields, headers });
  }
}

export const invalid = (fields) => new Refusal(422, Object.values(fields)[0], { fields });

function toRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return invalid(messagesByField(error));
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.map(({ instancePath, message }) => ({
      path: instancePath.split('/').filter(Boolean),
      message,
    }));
    return invalid(messagesByField({ issues }));
  }
  if (error.statusCode === 413) {
    return new Refusal(413, `That is too large to send. The limit is ${request.routeOptions.bodyLimit / 1024} KiB.`);
  }
  if (error.statusCode < 500) return new Refusal(error.statusCode, error.message);
  request.log.error({ err: error, route: `${request.method} ${request.routeOptions.url}` }, 'Request failed');
  return new Refusal(500, 'Something went wrong on our side. Please try again.');
}

export function sendError(error, request, reply) {
  const { statusCode, message, fields, headers } = toRefusal(error, request);
  // Fastify would hang up, and a client that is still sending would see a broken pipe instead of the reason.
  if (statusCode === 413) reply.removeHeader('connection');
  return reply
    .code(statusCode)
    .headers(headers ?? {})
    .send({ message, fields });
}

/** An error's message can quote the values that caused it, so the log gets only its kind and place. */
export const errorForLog = (error) => ({
  type: error.constructor.name,
  code: error.code,
  stack: error.stack?.replace(error.message, '').split('\n').slice(1).join('\n'),
});
