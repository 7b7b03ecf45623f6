import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { openDatabase } from './database/openDatabase.js';
import healthRoutes from './health/routes.js';
import { Refusal, sendError } from './http/errors.js';
import { loggerOptions } from './http/logger.js';
import { securityHeaders } from './http/securityHeaders.js';
import linkRoutes from './links/routes.js';
import photoRoutes from './photo/routes.js';
import webRoutes from './web/routes.js';

const FEATURES = [healthRoutes, linkRoutes, photoRoutes, webRoutes];

const UPLOAD_TIMEOUT_MS = 120_000;
const SHUTDOWN_GRACE_MS = 3000;

/**
 * The whole server, not yet listening. Features find `settings` and `db` on the instance.
 * Tests pass `parts` to stand in for the log stream or the photo reader.
 */
export async function createServer(settings, parts = {}) {
  const server = Fastify({
    logger: loggerOptions(settings.logLevel, parts.logStream),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  server.decorate('settings', settings);
  server.decorate('db', await openDatabase(settings, server.log));
  server.addHook('onClose', () => server.db.destroy());
  // A browser may hold a connection open for minutes, and would keep the process alive with it.
  server.addHook('preClose', async () => {
    setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  });
  server.setErrorHandler(sendError);

  await server.register(helmet, securityHeaders(settings));
  // A route opts in with `config.rateLimit`.
  await server.register(rateLimit, {
    global: false,
    allowList: () => !settings.rateLimits,
    errorResponseBuilder: (request, { after }) =>
      new Refusal(429, 'rateLimited', `Too many requests. Try again in ${after}.`),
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
