// What the app has on a phone, from its newer Hermes, React Native or Expo, and Hermes 0.12 lacks.
// Add nothing that a phone does not have: the tests are here to miss it.
import './language.js';
import './host.js';
import structuredClone from '@ungap/structured-clone';
import { URL, URLSearchParams } from 'expo/src/winter/url';

Object.assign(globalThis, { URL, URLSearchParams, structuredClone });
