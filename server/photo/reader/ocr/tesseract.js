import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createScheduler, createWorker, OEM, PSM } from 'tesseract.js';
import { framed } from './frame.js';

const MODELS = { en: 'eng', ko: 'kor', ja: 'jpn' };
const LONG_QUEUE = 10;
const LINE_SPACING = 1.4;
const require = createRequire(import.meta.url);
const pools = {};
let waiting = 0;

export async function startTesseract(lang) {
  const model = MODELS[lang];
  const langPath = join(dirname(require.resolve(`@tesseract.js-data/${model}`)), '4.0.0_best_int');
  // Left alone, the Japanese model also loads its vertical twin, which the package lacks.
  const config = { tessedit_load_sublangs: '' };
  const engine = await createWorker(
    model,
    OEM.LSTM_ONLY,
    { langPath, cacheMethod: 'none' },
    config,
  );
  await engine.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    user_defined_dpi: '300',
    tessedit_do_invert: '0',
    preserve_interword_spaces: '1',
  });
  return engine;
}

function startPool(lang) {
  const scheduler = createScheduler();
  const addEngine = async () => scheduler.addWorker(await startTesseract(lang));
  return { scheduler, addEngine, first: addEngine() };
}

/** An engine has one thread and is slow to load, so a second joins it once lines pile up. */
async function recognise(lang, greymap, options) {
  const pool = (pools[lang] ??= startPool(lang));
  if (++waiting > LONG_QUEUE) pool.second ??= pool.addEngine();
  await pool.first;
  const output = { text: true, blocks: true };
  const { data } = await pool.scheduler.addJob('recognize', greymap, options, output);
  waiting--;
  return data;
}

// Specks at the edge of a strip come back as punctuation.
const SPECK = /['"`_.,、。・^|\\「」『』《》‘’“”-]/;

/** Reads Korean or Japanese as characters, each with the model's `confidence`. */
export async function readWithTesseract(ink, lang, { raw, letters = 32, stretch } = {}) {
  const height = Math.round(letters * LINE_SPACING);
  const image = framed(ink, { height, letters, margin: 12, stretch });
  const greymap = Buffer.concat([Buffer.from(`P5 ${image.width} ${height} 255\n`), image.data]);
  // Any option makes Tesseract save and restore all its settings, so the usual attempt passes none.
  const options = raw ? { tessedit_pageseg_mode: PSM.RAW_LINE } : {};
  const data = await recognise(lang, greymap, options);
  // Its "words" are cut far too often; only the plain text shows where the spaces are.
  const spaced = [...data.text.matchAll(/( *)\S/gu)].map(([, spaces]) => Boolean(spaces));
  const characters = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .flatMap((word) =>
      word.symbols.map(({ text, confidence }) => ({
        text,
        confidence: (confidence + Math.min(confidence, word.confidence + 8)) / 200,
      })),
    )
    .map((character, index) => ({ ...character, spaced: lang === 'ko' && spaced[index] }));
  const isWriting = ({ text }) => !SPECK.test(text);
  return characters.slice(characters.findIndex(isWriting), characters.findLastIndex(isWriting) + 1);
}
