// What the web build and the server that sends it must agree on.

/** A file with such a name never changes. */
export const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Stands in the built service worker for the page's revision, which only the server can know. */
export const PAGE_REVISION = 'PAGE_REVISION';
