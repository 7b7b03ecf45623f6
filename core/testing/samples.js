import { readFileSync } from 'node:fs';

export const sampleText = (name) =>
  readFileSync(new URL(`../../fixtures/exports/${name}.json`, import.meta.url), 'utf8');
