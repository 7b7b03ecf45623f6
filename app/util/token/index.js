import { secret } from './secrets';

export const tokenStore = secret('token');

const toEnd = secret('toEnd');
const read = async () => (await toEnd.read())?.split(' ') ?? [];
const write = (tokens) => (tokens.length ? toEnd.write(tokens.join(' ')) : toEnd.clear());

/** Tokens that were signed out here, and that the server still takes. */
export const tokensToEnd = {
  read: () => read().catch(() => []),
  add: async (token) => write([...(await read()), token]),
  remove: async (token) => write((await read()).filter((other) => other !== token)),
};
