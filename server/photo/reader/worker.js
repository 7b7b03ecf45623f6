import { on } from 'node:events';

process.on('disconnect', () => process.exit());
process.on('uncaughtException', (error) => process.send({ error }));

// Imported only now, so that a model that fails to load is reported too.
const { readPicture } = await import('./readPicture.js');

for await (const [{ picture, lang }] of on(process, 'message')) {
  process.send({ reading: await readPicture(picture, lang) });
}
