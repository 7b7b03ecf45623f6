/* global HermesInternal */
import { Buffer } from 'buffer';
import { TextDecoder } from 'expo/src/winter/TextDecoder';
import { cannotRun } from './absent.js';
import { timers } from './clock.js';

const log = (...parts) =>
  print(...parts.map((part) => (part?.constructor === Object ? JSON.stringify(part) : part)));

class TextEncoder {
  encode = (text) => new Uint8Array(Buffer.from(text));
}

let zone;
const env = {
  get TZ() {
    return zone;
  },
  set TZ(wanted) {
    if (wanted !== (zone ??= wanted)) cannotRun('Hermes keeps the time zone that it started in');
  },
};

// Phones take these three from the system, and have no other part of Intl.
function needsIntl() {
  cannotRun('this build of Hermes has no Intl');
}
const Intl = { Collator: needsIntl, DateTimeFormat: needsIntl, NumberFormat: needsIntl };
Object.assign(Date.prototype, { toLocaleDateString: needsIntl, toLocaleTimeString: needsIntl });

Object.assign(globalThis, timers, {
  Intl,
  TextDecoder,
  TextEncoder,
  atob: (text) => Buffer.from(text, 'base64').toString('latin1'),
  console: { log, info: log, warn: log, error: log },
  performance: { now: Date.now },
  process: { env },
  queueMicrotask: HermesInternal.enqueueJob,
});
