import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { closedUp, framed } from './frame.js';

const MODELS = { en: 'eng', ko: 'kor', ja: 'jpn' };
const require = createRequire(import.meta.url);
const engines = {};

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
    user_defined_dpi: '300',
    tessedit_do_invert: '0',
    preserve_interword_spaces: '1',
  });
  return engine;
}

const engineFor = (lang) => (engines[lang] ??= startTesseract(lang));

// Specks at the edge of a strip come back as punctuation.
const SPECK = /['"`_.,、。・^|\\「」『』《》‘’“”-]/;

/** Reads Korean or Japanese as characters, each with how `sure` the model is. */
export async function readWithTesseract(ink, lang, { raw, letters = 32, stretch } = {}) {
  const height = Math.round(letters * 1.4);
  const image = framed(closedUp(ink), { height, letters, margin: 12, stretch });
  const greymap = Buffer.concat([Buffer.from(`P5 ${image.width} ${height} 255\n`), image.data]);
  const engine = await engineFor(lang);
  const options = { tessedit_pageseg_mode: raw ? PSM.RAW_LINE : PSM.SINGLE_LINE };
  const { data } = await engine.recognize(greymap, options, { text: true, blocks: true });
  // Its "words" are cut far too often; only the plain text shows where the spaces are.
  const spaced = [...data.text.matchAll(/( *)\S/gu)].map(([, spaces]) => Boolean(spaces));
  const characters = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .flatMap((word) =>
      word.symbols.map(({ text, confidence }) => ({
        text,
        sure: (confidence + Math.min(confidence, word.confidence + 8)) / 200,
      })),
    )
    .map((character, index) => ({ ...character, spaced: lang === 'ko' && spaced[index] }));
  const isWriting = ({ text }) => !SPECK.test(text);
  return characters.slice(characters.findIndex(isWriting), characters.findLastIndex(isWriting) + 1);
}
