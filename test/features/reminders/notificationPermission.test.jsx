import { screen } from '@testing-library/react-native';
import { buildReminder } from '../../support/builders.js';
import { listRowTitles } from '../../support/queries.js';
import { renderApp } from '../../support/renderApp.jsx';
import { runAndSettle } from '../../support/settleApp.js';
import { openQuickSheet, pressControl, typeText } from '../../support/userActions.js';

const NEVER_ASKED = { isGranted: false, canAskAgain: true };
const BLOCKED = { isGranted: false, canAskAgain: false };
const BANNER_TEXT = 'اعلان‌ها خاموش است';

test('an empty app does not ask', async () => {
  const app = await renderApp({ permission: NEVER_ASKED });

  expect(app.services.notifications.getPromptCount()).toBe(0);
});

describe('when the prompt after the first save is refused', () => {
  beforeEach(async () => {
    const app = await renderApp({ permission: NEVER_ASKED });
    app.services.notifications.setPromptAnswer(false);
    await openQuickSheet();
    await typeText('عنوان', 'دارو');
    await pressControl('ذخیره');
  });

  test('the reminder is saved', () => {
    expect(listRowTitles()).toEqual(['دارو']);
  });

  test('the banner shows', () => {
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });
});

test('a save with notifications blocked does not promise to ring', async () => {
  await renderApp({ permission: BLOCKED });

  await openQuickSheet();
  await typeText('عنوان', 'دارو');
  await pressControl('ذخیره');

  expect(screen.getByText('ذخیره شد. تا اعلان‌ها را روشن نکنید، زنگ نمی‌زند.')).toBeOnTheScreen();
});

test('the banner asks again while the OS allows it', async () => {
  await renderApp({ permission: NEVER_ASKED, reminders: [buildReminder()] });

  await pressControl('روشن کردن');

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('the banner links to the system settings once the OS does not', async () => {
  const app = await renderApp({ permission: BLOCKED, reminders: [buildReminder()] });

  await pressControl('رفتن به تنظیمات');

  expect(app.services.linking.openedSettingsPages).toEqual(['notifications']);
});

test('a grant in the system settings removes the banner on return', async () => {
  const { services } = await renderApp({ permission: BLOCKED, reminders: [buildReminder()] });
  services.notifications.setPermission({ isGranted: true, canAskAgain: true });

  await runAndSettle(services.appState.enterForeground);

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});
