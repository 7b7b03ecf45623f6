// The real one, in place of Jest's. Hermes has no network, so a test gives it an adapter.
export { default } from 'axios';
