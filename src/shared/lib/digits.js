const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';
const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

export function padTwoDigits(number) {
  return number < 10 ? `0${number}` : `${number}`;
}

export function convertToPersianDigits(text) {
  return text.replace(/\d/g, (digit) => PERSIAN_DIGITS[digit]);
}

export function convertToLatinDigits(text) {
  return text
    .replace(/[۰-۹]/g, (digit) => PERSIAN_DIGITS.indexOf(digit))
    .replace(/[٠-٩]/g, (digit) => ARABIC_INDIC_DIGITS.indexOf(digit));
}
