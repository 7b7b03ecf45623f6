import { Buffer } from 'buffer';
import files from 'hermes:fixtures';

const pathOf = (url) => decodeURIComponent(new URL(url).pathname);

export function readFileSync(url, encoding) {
  const content = files[pathOf(url)];
  if (content === undefined) throw new Error(`${url} is not in fixtures/`);
  const bytes = Buffer.from(content, 'latin1');
  return encoding ? bytes.toString(encoding) : bytes;
}

export function readdirSync(url) {
  const folder = pathOf(url).replace(/\/?$/, '/');
  const inside = Object.keys(files).filter((path) => path.startsWith(folder));
  return [...new Set(inside.map((path) => path.slice(folder.length).split('/')[0]))];
}
