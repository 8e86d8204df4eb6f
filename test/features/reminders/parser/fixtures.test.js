import { parseReminderText } from '../../../../src/features/reminders/lib/parser/parseReminderText.js';
import { FIXTURE_NAMES, loadFixtureCases } from './parserSupport.js';

describe.each(FIXTURE_NAMES)('%s phrases', (name) => {
  test.each(loadFixtureCases(name))('$text', ({ text, options, expected }) => {
    expect(parseReminderText(text, options)).toStrictEqual(expected);
  });
});
