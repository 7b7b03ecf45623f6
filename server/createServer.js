import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import accountRoutes from './accounts/routes.js';
import { openDatabase } from './database/openDatabase.js';
import familyRoutes from './family/routes.js';
import { openSockets } from './family/sockets.js';
import healthRoutes from './health/routes.js';
import { sendError } from './http/errors.js';
import { rateLimited } from './http/guesses.js';
import { BODY_LIMIT, allowEmptyJson } from './http/jsonBody.js';
import { loggerOptions } from './http/logger.js';
import { securityHeaders } from './http/securityHeaders.js';
import { cutConnectionsOnClose } from './http/shutdown.js';
import linkRoutes from './links/routes.js';
import photoRoutes from './photo/routes.js';
import purchaseRoutes from './purchase/routes.js';
import statsRoutes from './stats/routes.js';
import webRoutes from './web/routes.js';

const FEATURES = [
  accountRoutes,
  familyRoutes,
  healthRoutes,
  linkRoutes,
  photoRoutes,
  purchaseRoutes,
  statsRoutes,
  webRoutes,
];

const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * The whole server, not yet listening. Features find `settings`, `db` and `sockets` on the instance.
 * Tests pass `parts` to stand in for the log stream or the photo reader.
 */
export async function createServer(settings, parts = {}) {
  const server = Fastify({
    logger: loggerOptions(settings.logLevel, parts.logStream),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    bodyLimit: BODY_LIMIT,
    frameworkErrors: sendError,
  });
  server.decorate('settings', settings);
  server.decorate('db', await openDatabase(settings, server.log));
  server.addHook('onClose', () => server.db.destroy());
  cutConnectionsOnClose(server);
  server.decorate('sockets', await openSockets(server));
  server.decorateRequest('session', null);
  server.setErrorHandler(sendError);
  allowEmptyJson(server);
  // iOS would otherwise keep replies on disk and answer from them. The web build sets its own.
  server.addHook('onSend', async (_, reply) => {
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
  });

  await server.register(helmet, securityHeaders(settings));
  // A route opts in with `config.rateLimit`.
  await server.register(rateLimit, {
    global: false,
    allowList: () => !settings.rateLimits,
    errorResponseBuilder: (request, { after }) => rateLimited(after),
  });
  for (const feature of FEATURES) await server.register(feature, parts);
  return server;
}

/** Starts listening, and gives the address to open on this machine. */
export async function listen(server) {
  const { host, port } = server.settings;
  await server.listen({ host, port });
  const reachable = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  const name = reachable.includes(':') ? `[${reachable}]` : reachable;
  return `http://${name}:${server.server.address().port}`;
}
