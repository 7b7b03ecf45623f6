/** An answer other than success that the caller is meant to see. `details` join the reply. */
export class Refusal extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    Object.assign(this, { statusCode, code, details });
  }
}

export const notFound = () => new Refusal(404, 'notFound', 'There is nothing at this address.');

export const busy = () =>
  new Refusal(503, 'busy', 'The server is busy. Try again soon.', { retryAfter: 10 });

/** The value as the zod schema reads it, or a 400 that names the first bad field. */
export function checked(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new Refusal(400, 'badRequest', `${path.join('.') || 'body'}: ${message}`);
}

export function asRefusal(error, log) {
  if (error instanceof Refusal) return error;
  const { statusCode, message } = error;
  if (statusCode >= 400 && statusCode < 500) {
    return new Refusal(statusCode, statusCode === 413 ? 'tooLarge' : 'badRequest', message);
  }
  log.error({ err: error }, 'request failed');
  return new Refusal(500, 'serverError', 'Something went wrong on the server.');
}

export function sendError(error, request, reply) {
  const { statusCode, code, message, details } = asRefusal(error, request.log);
  if (details.retryAfter) reply.header('retry-after', details.retryAfter);
  reply.code(statusCode).send({ error: code, message, ...details });
}
