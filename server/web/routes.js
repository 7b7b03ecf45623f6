import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import escapeHtml from 'escape-html';
import { Refusal, notFound } from '../http/errors.js';
import { honoursTestPurchases } from '../purchase/verifyReceipt.js';
import { HASHED_NAME, PAGE_REVISION } from './build.js';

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

  const readBuilt = (name) =>
    readFile(join(webRoot, name), 'utf8').catch(() => {
      throw new Refusal(503, 'notBuilt', 'The web app is not built. Run "npm run build".');
    });

  /** Its revision covers the settings too, so a browser that keeps the page learns of new ones. */
  async function pageFor(request) {
    const built = await readBuilt('index.html');
    const settings = { publicUrl, testPurchases: honoursTestPurchases(request) };
    const revision = createHash('sha256')
      .update(built + JSON.stringify(settings))
      .digest('hex');
    const forTheApp = escapeHtml(JSON.stringify({ ...settings, revision }));
    const settingsTag = `<meta name="server-settings" content="${forTheApp}">`;
    return { revision, html: built.replace('</head>', (end) => settingsTag + end) };
  }

  async function sendPage(request, reply) {
    const { html } = await pageFor(request);
    reply.type('text/html; charset=utf-8').headers({
      'cache-control': 'no-cache',
      'permissions-policy': 'camera=(self), microphone=(), geolocation=()',
    });
    return html;
  }

  server.get('/service-worker.js', async (request, reply) => {
    const worker = await readBuilt('service-worker.js');
    const { revision } = await pageFor(request);
    reply.type('text/javascript; charset=utf-8').header('cache-control', 'no-cache');
    return worker.replace(PAGE_REVISION, revision);
  });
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
