import * as fc from 'fast-check';
import * as v from 'valibot';
import { findNextOccurrence } from '../../../../src/features/recurrence/lib/occurrences.js';
import { scheduleSchema } from '../../../../src/features/recurrence/lib/scheduleSchema.js';
import { parseReminderText } from '../../../../src/features/reminders/lib/parser/parseReminderText.js';
import { TERMS_BY_SPELLING } from '../../../../src/features/reminders/lib/parser/vocabulary/lexicon.js';
import { convertToLatinDigits } from '../../../../src/shared/lib/digits.js';
import { addLocalMinutes, MINUTES_PER_DAY } from '../../../../src/shared/lib/localDateTime.js';
import { NOW } from '../../../support/builders.js';
import { EMPTY_SCHEDULE, FIXTURE_NAMES, loadFixtureCases } from './parserSupport.js';

const RUN_OPTIONS = { numRuns: 3000 };
const PHRASES = FIXTURE_NAMES.flatMap(loadFixtureCases).map(({ text }) => text);
const DIGIT_SETS = ['0123456789', '۰۱۲۳۴۵۶۷۸۹', '٠١٢٣٤٥٦٧٨٩'];
const JOINERS = [' ', '\u200C', ''];
// Each `_` is a joint inside a compound.
const COMPOUND_TEMPLATES = [
  'پس_فردا بعد_از_ظهر خرید',
  'سه_شنبه هفته_ی بعد جلسه',
  'بیست_و_پنجم بهمن_ماه چک',
  'سی_ام هر_ماه قسط',
  'پنج_شنبه_ها ساعت_۵ کلاس',
  'یک_روز_در_میان قرص',
  'هر_دو_هفته یک_بار استخر',
  'نیم_ساعت دیگه چای',
  'فردا_شب ساعت ده_و_نیم فیلم',
];

const optionsArbitrary = fc.record({
  now: fc.nat(4 * 366 * MINUTES_PER_DAY).map((minuteCount) => addLocalMinutes(NOW, minuteCount)),
  defaultHour: fc.nat(23),
  defaultMinute: fc.nat(59),
});
const phraseArbitrary = fc.constantFrom(...PHRASES);
const excerptArbitrary = fc
  .tuple(phraseArbitrary, fc.nat(4), fc.integer({ min: 1, max: 6 }))
  .map(([phrase, index, count]) =>
    phrase
      .split(' ')
      .slice(index, index + count)
      .join(' '),
  );
const fragmentArbitrary = fc.oneof(
  { weight: 4, arbitrary: excerptArbitrary },
  fc.constantFrom(...TERMS_BY_SPELLING.keys()),
  fc.nat(9999).map(String),
  fc.string({ unit: 'binary', maxLength: 4 }),
);
const renumberedPhraseArbitrary = fc
  .tuple(phraseArbitrary, fc.oneof(fc.nat(35), fc.nat(9999)))
  .map(([phrase, number]) => convertToLatinDigits(phrase).replace(/\d+/g, number));
const textArbitrary = fc.oneof(
  renumberedPhraseArbitrary,
  fc.array(fragmentArbitrary, { maxLength: 4 }).map((fragments) => fragments.join(' ')),
);

function isValidResult(text, { title, ...schedule }, now) {
  const { startAt, repeat, endDate, occurrenceLimit } = schedule;
  if (startAt === null) return title === text.trim() && !repeat && !endDate && !occurrenceLimit;
  if (!v.is(scheduleSchema, schedule)) return false;
  if (!repeat) return !endDate && !occurrenceLimit;
  return !(endDate && occurrenceLimit) && findNextOccurrence(schedule, now) !== null;
}

function expectSameReading(text, convertText, options) {
  const { title, ...schedule } = parseReminderText(text, options);

  expect(parseReminderText(convertText(text), options)).toEqual({
    title: convertText(title),
    ...schedule,
  });
}

test('any text gives either no reading or a valid schedule', () => {
  fc.assert(
    fc.property(textArbitrary, optionsArbitrary, (text, options) => {
      expect(isValidResult(text, parseReminderText(text, options), options.now)).toBe(true);
    }),
    RUN_OPTIONS,
  );
});

test('every prefix of a phrase gives either no reading or a valid schedule', () => {
  const options = { now: NOW, defaultHour: 9, defaultMinute: 0 };
  const prefixes = PHRASES.flatMap((phrase) =>
    [...phrase].map((_, index) => phrase.slice(0, index)),
  );

  expect(
    prefixes.filter((text) => !isValidResult(text, parseReminderText(text, options), NOW)),
  ).toEqual([]);
});

test('the digit set does not change the reading', () => {
  fc.assert(
    fc.property(
      phraseArbitrary,
      fc.constantFrom(...DIGIT_SETS),
      optionsArbitrary,
      (phrase, digits, options) => {
        const convertDigits = (text) =>
          convertToLatinDigits(text).replace(/\d/g, (digit) => digits[digit]);
        expectSameReading(phrase, convertDigits, options);
      },
    ),
    RUN_OPTIONS,
  );
});

test('Arabic letters do not change the reading', () => {
  const convertLetters = (text) => text.replaceAll('ی', 'ي').replaceAll('ک', 'ك');

  fc.assert(
    fc.property(phraseArbitrary, optionsArbitrary, (phrase, options) => {
      expectSameReading(phrase, convertLetters, options);
    }),
    RUN_OPTIONS,
  );
});

test.each(COMPOUND_TEMPLATES)(
  'a space, a ZWNJ or nothing joins the compounds of %s',
  (template) => {
    fc.assert(
      fc.property(
        fc.infiniteStream(fc.constantFrom(...JOINERS)),
        optionsArbitrary,
        (joiners, options) => {
          const expected = parseReminderText(template.replaceAll('_', ' '), options);
          const variant = template.replaceAll('_', () => joiners.next().value);

          expect(expected).not.toMatchObject(EMPTY_SCHEDULE);
          expect(parseReminderText(variant, options)).toEqual(expected);
        },
      ),
    );
  },
);
