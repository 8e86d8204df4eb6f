import { buildAlertContent } from '../../../src/notifications/lib/alertContent.js';
import { DEFAULT_SETTINGS } from '../../../src/shared/lib/settingsSchema.js';
import { buildContactTag, buildReminder } from '../../support/builders.js';

const OCCURRENCE = { kind: 'occurrence', occurrence: '2027-01-15T09:00' };
const ADVANCE = { ...OCCURRENCE, kind: 'advance', localFireAt: '2027-01-12T09:00' };

function buildContent(alert, fields, settings) {
  return buildAlertContent(alert, buildReminder(fields), { ...DEFAULT_SETTINGS, ...settings });
}

test('shows the first non-blank line of the note, with chips reduced to names', () => {
  const fields = { note: '\nبه @سارا زنگ بزن\nخط دوم', contactTags: [buildContactTag()] };

  expect(buildContent(OCCURRENCE, fields).body).toBe(
    'جمعه ۲۵ دی ۱۴۰۵، ساعت ۰۹:۰۰\nبه سارا زنگ بزن',
  );
});

test('numbers the occurrence of a limited schedule', () => {
  const fields = { repeat: { kind: 'daily', interval: 1 }, occurrenceLimit: 36 };

  expect(buildContent(OCCURRENCE, fields).body).toBe('جمعه ۲۵ دی ۱۴۰۵، ساعت ۰۹:۰۰، نوبت ۷ از ۳۶');
});

test('gives an advance alert the time left and the date of its occurrence', () => {
  expect(buildContent(ADVANCE, { title: 'چک' })).toMatchObject({
    title: '۳ روز مانده به چک',
    body: 'جمعه ۲۵ دی ۱۴۰۵، ساعت ۰۹:۰۰',
  });
});

test('gives a snooze its own time', () => {
  const alert = { kind: 'snooze', fireAt: '2027-01-08T14:40:00.000Z' };

  expect(buildContent(alert).body).toBe('جمعه ۱۸ دی ۱۴۰۵، ساعت ۱۸:۱۰، پس از تعویق');
});

test('applies the digit style to generated text only', () => {
  const content = buildContent(ADVANCE, { title: 'قسط ۲', note: '۵ برگ' }, { digitStyle: 'latin' });

  expect(content).toMatchObject({
    title: '3 روز مانده به قسط ۲',
    body: 'جمعه 25 دی 1405، ساعت 09:00\n۵ برگ',
  });
});

test('isolates a Latin title and leaves template syntax in it as typed', () => {
  const title = '{{duration}} $t(common.save) $& <b>';

  expect(buildContent(ADVANCE, { title }).title).toBe(`۳ روز مانده به \u200F\u2066${title}\u2069`);
});

test('keeps a Persian title that starts with a Latin word right to left', () => {
  const title = 'MRI مادر';

  expect(buildContent(OCCURRENCE, { title }).title).toBe(`\u200F\u2067${title}\u2069`);
});

test('keeps a Persian note that starts with a Latin word right to left', () => {
  const note = 'CD قبلی را ببر';

  expect(buildContent(OCCURRENCE, { note }).body.split('\n')[1]).toBe(`\u200F\u2067${note}\u2069`);
});

test('plays the default melody for an unknown melodyId', () => {
  expect(
    buildContent(OCCURRENCE, { melodyId: 'unknown' }, { defaultMelodyId: 'dawn' }).melodyId,
  ).toBe('dawn');
});
