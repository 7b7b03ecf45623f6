/** `baseUrl` is an address or a bare scheme, with or without its closing slashes. */
export function linkTo(baseUrl, path) {
  const base = baseUrl.replace(/\/+$/, '');
  return `${base}${base.endsWith(':') ? '//' : '/'}${path}`;
}
