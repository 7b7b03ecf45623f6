/** A browser picks its screen reader's voice, kanji shapes and line breaks by this attribute. */
export function announceLanguage(language) {
  document.documentElement.lang = language;
}
