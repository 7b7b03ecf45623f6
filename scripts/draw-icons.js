// Redraws the app's icons from app/assets/icon.svg.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from './freshness.js';

const asset = (name) => join(ROOT, 'app/assets', name);
const served = (name) => join(ROOT, 'app/public', name);
const square = readFileSync(asset('icon.svg'), 'utf8');
const rounded = square.replace('id="ground"', 'rx="220"');
// Android masks away the outer third of an adaptive icon.
const blocksOnly = square
  .replace(/<rect id="ground".*/, '')
  .replace('0 0 1024 1024', '-200 -200 1424 1424');
const silhouette = square.replace(/<rect id="ground".*/, '').replace(/#\w{6}/g, '#FFFFFF');

const draw = (svg, size) => sharp(Buffer.from(svg)).resize(size, size).png({ palette: true });

await draw(square, 1024).removeAlpha().toFile(asset('icon.png'));
await draw(blocksOnly, 1024).toFile(asset('adaptive-icon.png'));
await draw(rounded, 512).toFile(asset('splash-icon.png'));
await draw(silhouette, 96).toFile(asset('notification-icon.png'));
await draw(rounded, 192).toFile(served('icon-192.png'));
await draw(rounded, 512).toFile(served('icon-512.png'));
await draw(square, 512).removeAlpha().toFile(served('icon-square.png'));
