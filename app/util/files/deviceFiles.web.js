import { loaded } from '../loaded';

const PIXELS_PER_POINT = 3;

export const readPickedFile = ({ file }) => file.arrayBuffer();

export const discardPickedFile = ({ uri }) => URL.revokeObjectURL(uri);

function download(name, blob) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export async function handOverText(name, text, { mimeType }) {
  download(name, new Blob([text], { type: mimeType }));
}

/** view-shot's own web side would draw at the monitor's scale, which is too coarse for a code. */
export async function handOverPicture(view) {
  const { default: drawElement } = await loaded(import('html2canvas'));
  const canvas = await drawElement(view, { scale: PIXELS_PER_POINT, logging: false });
  download('timetable.png', await new Promise((resolve) => canvas.toBlob(resolve)));
}
