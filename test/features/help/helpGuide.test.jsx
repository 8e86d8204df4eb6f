import { fireEvent, screen } from '@testing-library/react-native';
import { parseReminderText } from '../../../src/features/reminders/lib/parser/parseReminderText.js';
import { help } from '../../../src/shared/i18n/fa/help.js';
import { NOW } from '../../support/builders.js';
import { listShownOccurrences } from '../../support/queries.js';
import { renderApp } from '../../support/renderApp.jsx';
import { settleApp } from '../../support/settleApp.js';
import { pressControl } from '../../support/userActions.js';

describe('opened from the empty state', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    fireEvent.press(screen.getByText('راهنما'));
    await settleApp();
  });

  test("an example shows the engine's dates", () => {
    expect(listShownOccurrences().slice(0, 2)).toEqual([
      'چهارشنبه ۳۰ دی ۱۴۰۵ ۰۹:۰۰',
      'جمعه ۳۰ بهمن ۱۴۰۵ ۰۹:۰۰',
    ]);
  });

  test.each([
    ['تکرارها', 8],
    ['پایان و یادآوری زودتر', 2],
    ['ماه‌های کوتاه و ۳۰ اسفند', 2],
  ])('each example of «%s» saves from the editor as it is', async (topicTitle, expectedCount) => {
    await pressControl(topicTitle);

    for (const button of screen.getAllByLabelText(/^همین را بساز/)) {
      await pressControl(button.props.accessibilityLabel);
      await pressControl('ذخیره');
    }

    expect(await app.readReminders()).toHaveLength(expectedCount);
  });

  test('the page on missed alerts leads to the status card', async () => {
    await pressControl('اعلان نمی‌آید؟');
    await pressControl('دیدن وضعیت اعلان‌ها');

    expect(screen.getByText('اعلان‌ها روشن است')).toBeOnTheScreen();
  });
});

test.each(help.sections.typing.samples)('the parser reads the sample «%s»', (text) => {
  expect(
    parseReminderText(text, { now: NOW, defaultHour: 9, defaultMinute: 0 }).startAt,
  ).not.toBeNull();
});
