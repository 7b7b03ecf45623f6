export default async function healthRoutes(server) {
  server.get('/health', async () => ({ status: 'ok' }));
}
