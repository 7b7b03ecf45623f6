import { readFileSync } from 'node:fs';

export const fixtureText = (path) =>
  readFileSync(new URL(`../../fixtures/${path}`, import.meta.url), 'utf8');

export const sampleText = (name) => fixtureText(`exports/${name}.json`);
