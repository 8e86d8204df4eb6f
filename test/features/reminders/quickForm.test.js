import {
  applyStartAt,
  applyText,
  buildQuickDraft,
  createQuickForm,
} from '../../../src/features/reminders/lib/quickForm.js';
import { DEFAULT_SETTINGS } from '../../../src/shared/lib/settingsSchema.js';
import {
  buildDraft,
  NOW,
  parseJalaliDateTime,
  serializeJalaliDateTime,
} from '../../support/builders.js';

const INITIAL_DRAFT = buildDraft({ title: '', jalaliStartAt: '1405/10/18 15:00' });

let form;

beforeEach(() => {
  form = createQuickForm(INITIAL_DRAFT, { isParsing: true });
});

function typeLetters(letters) {
  for (const letter of letters) {
    form = applyText(form, form.text + letter, { now: NOW, settings: DEFAULT_SETTINGS });
  }
}

function pickStart(jalaliDateTime) {
  form = applyStartAt(form, parseJalaliDateTime(jalaliDateTime));
}

const getStart = () => serializeJalaliDateTime(buildQuickDraft(form, INITIAL_DRAFT).startAt);

test('a picked time survives a half-typed word that reads as a time', () => {
  typeLetters('فردا دکتر');
  pickStart('1405/10/19 16:30');

  typeLetters(' با شبنم');

  expect(getStart()).toBe('1405/10/19 16:30');
});

test('a typed day keeps the picked time', () => {
  pickStart('1405/10/18 18:30');

  typeLetters('فردا دکتر');

  expect(getStart()).toBe('1405/10/19 18:30');
});

test('a typed time keeps a day that was picked over the typed one', () => {
  typeLetters('فردا دکتر');
  pickStart('1405/10/22 09:00');

  typeLetters(' ساعت ۵');

  expect(getStart()).toBe('1405/10/22 17:00');
});

test('«امروز» after the default time takes the next full hour', () => {
  typeLetters('امروز خرید نان');

  expect(getStart()).toBe('1405/10/18 15:00');
});

test('a typed time that has passed today is not moved', () => {
  typeLetters('امروز ۹ صبح خرید نان');

  expect(getStart()).toBe('1405/10/18 09:00');
});
