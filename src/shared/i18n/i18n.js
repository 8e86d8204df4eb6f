// Each digit style is an i18next language with the same Persian strings. Switching the language
// therefore renders every generated text again, and leaves interpolated user text alone.
import { createInstance } from 'i18next';
import { convertToLatinDigits, convertToPersianDigits } from '../lib/digits.js';
import { strings } from './fa/index.js';

const LANGUAGE_BY_DIGIT_STYLE = { fa: 'fa', latin: 'fa-u-nu-latn' };

const latinDigitStrings = JSON.parse(convertToLatinDigits(JSON.stringify(strings)));

export const i18n = createInstance();

i18n.init({
  lng: LANGUAGE_BY_DIGIT_STYLE.fa,
  fallbackLng: false,
  load: 'currentOnly',
  initAsync: false,
  resources: {
    [LANGUAGE_BY_DIGIT_STYLE.fa]: { translation: strings },
    [LANGUAGE_BY_DIGIT_STYLE.latin]: { translation: latinDigitStrings },
  },
  interpolation: { escapeValue: false },
});

// A string marks each generated number as `{{name, digits}}`.
i18n.services.formatter.add('digits', (value, language) =>
  language === LANGUAGE_BY_DIGIT_STYLE.fa ? convertToPersianDigits(String(value)) : String(value),
);

/** Returns a `t` function for code outside React, such as alert text. */
export function getTranslator(digitStyle) {
  return i18n.getFixedT(LANGUAGE_BY_DIGIT_STYLE[digitStyle]);
}

export function applyDigitStyle(digitStyle) {
  i18n.changeLanguage(LANGUAGE_BY_DIGIT_STYLE[digitStyle]);
}
