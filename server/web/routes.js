import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import escapeHtml from 'escape-html';
import { Refusal, notFound } from '../http/errors.js';
import { honoursTestPurchases } from '../purchase/verifyReceipt.js';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const API_PATH = /^\/(api|auth|entitlement|groups|health|import|stats)(\/|$)/;

const cacheControl = (file) =>
  HASHED_NAME.test(basename(file)) ? 'public, max-age=31536000, immutable' : 'no-cache';

/** The app routes its own paths, so the server only rules out files and calls to the API. */
function wantsPage({ method, url, headers }) {
  const [path] = url.split('?');
  if (!['GET', 'HEAD'].includes(method) || path.includes('.')) return false;
  return !API_PATH.test(path) || Boolean(headers.accept?.includes('text/html'));
}

/** Serves the app's web build, and tells it the settings that it must know without a call. */
export default async function webRoutes(server) {
  const { webRoot, publicUrl } = server.settings;

  async function sendPage(request, reply) {
    const page = await readFile(join(webRoot, 'index.html'), 'utf8').catch(() => {
      throw new Refusal(503, 'notBuilt', 'The web app is not built. Run "npm run build".');
    });
    reply.type('text/html; charset=utf-8').headers({
      'cache-control': 'no-cache',
      'permissions-policy': 'camera=(self), microphone=(), geolocation=()',
    });
    const forTheApp = JSON.stringify({ publicUrl, testPurchases: honoursTestPurchases(request) });
    const settingsTag = `<meta name="server-settings" content="${escapeHtml(forTheApp)}">`;
    return page.replace('</head>', (end) => settingsTag + end);
  }

  server.get('/', sendPage);
  server.get('/index.html', sendPage);
  server.setNotFoundHandler(async (request, reply) => {
    if (!wantsPage(request)) throw notFound();
    return sendPage(request, reply);
  });
  await server.register(fastifyStatic, {
    root: webRoot,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      response.setHeader('cache-control', cacheControl(file));
      response.setHeader('vary', 'accept-encoding');
    },
  });
}
