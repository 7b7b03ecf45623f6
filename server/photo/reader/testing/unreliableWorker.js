// Stands in for the OCR worker: `lang` tells it how to fail, and otherwise it names its process.
process.on('message', ({ lang }) => {
  if (lang === 'throw') return process.send({ error: new Error('Out of memory') });
  if (lang === 'exit') process.exit(1);
  while (lang === 'hang');
  process.send({ reading: [process.pid] });
});
