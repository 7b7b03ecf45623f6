import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import locales from '../../locales';
import { isolate } from '../joinParts';
import { announceLanguage } from './announceLanguage';
import './pluralRules';

export const LANGUAGES = Object.keys(locales);

// i18next looks for `{{x}}` and `$t(x)` in what it has already filled in. Users' text must stay
// text, so its braces and dollars are swapped for noncharacters until the message is complete.
const HIDDEN = { '{': '\ufdd0', $: '\ufdd1' };
const hideSyntax = (text) => text.replace(/[{$]/g, (mark) => HIDDEN[mark]);
const restoreSyntax = {
  type: 'postProcessor',
  name: 'restoreSyntax',
  process: (text) => text.replaceAll(HIDDEN['{'], '{').replaceAll(HIDDEN.$, () => '$'),
};

export const i18n = createInstance().use(initReactI18next).use(restoreSyntax);

i18n.on('languageChanged', announceLanguage);
i18n.init({
  resources: locales,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escape: (text) => isolate(hideSyntax(text)) },
  postProcess: restoreSyntax.name,
});

function deviceLanguage() {
  const preferred = getLocales().map((locale) => locale.languageCode);
  return preferred.find((code) => LANGUAGES.includes(code)) ?? 'en';
}

export function applyLanguage(setting) {
  const language = setting === 'system' ? deviceLanguage() : setting;
  if (language !== i18n.language) i18n.changeLanguage(language);
}
