/** A route that takes more sets its own `bodyLimit`. */
export const BODY_LIMIT = 16 * 1024;

/** Many clients call every request JSON, also one with no body, which Fastify would refuse. */
export function allowEmptyJson(server) {
  const parse = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parse(request, body, done) : done(null, undefined),
  );
}
