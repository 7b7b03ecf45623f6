/**
 * Only listed fields reach the log. A request is its route's pattern, with no address, query or
 * header; an error loses the extra fields where database drivers quote the row.
 */
export const loggerOptions = (level, stream = process.stderr) => ({
  level,
  stream,
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    err: ({ name, code, stack }) => ({ name, code, stack }),
  },
});
