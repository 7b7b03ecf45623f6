export const DAY_MS = 24 * 60 * 60 * 1000;

export const daysFromNow = (days) => new Date(Date.now() + days * DAY_MS).toISOString();

/** Deletes the rows of `table` whose `expiresAt` has passed, at the start and then every day. */
export async function sweepDaily(server, table) {
  const sweep = () =>
    server.db
      .deleteFrom(table)
      .where('expiresAt', '<=', daysFromNow(0))
      .execute()
      .catch((error) => server.log.warn({ err: error }, 'sweep failed'));
  const timer = setInterval(sweep, DAY_MS).unref();
  server.addHook('onClose', async () => clearInterval(timer));
  await sweep();
}
