import { buildReminder, DAILY } from '../support/builders.js';
import { renderApp, restartApp } from '../support/renderApp.jsx';
import { pressControl } from '../support/userActions.js';

describe('8. pause and resume', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ reminders: [buildReminder({ repeat: DAILY })] });
    await pressControl(/دارو/, 'switch');
  });

  test('switching off leaves no pending alert', () => {
    expect(app.listAlertTimes()).toEqual([]);
  });

  test('switching on restores the alerts from now onward', async () => {
    await app.advanceClockTo('1405/10/22 12:00');

    await pressControl(/دارو/, 'switch');

    expect(app.listAlertTimes()).toHaveLength(60);
    expect(app.listAlertTimes()[0]).toBe('1405/10/23 09:00');
  });
});

describe('11. five daily reminders', () => {
  const times = ['08:00', '09:00', '10:00', '11:00', '12:00'];
  const reminders = times.map((time, index) =>
    buildReminder({ id: `id-${index}`, jalaliStartAt: `1405/10/19 ${time}`, repeat: DAILY }),
  );
  const soonestAlertTimes = Array.from({ length: 12 }).flatMap((_, dayIndex) =>
    times.map((time) => `1405/10/${19 + dayIndex} ${time}`),
  );

  test.each([2, 6])('have exactly the soonest 60 alerts after %i launches', async (launchCount) => {
    let app = await renderApp({ reminders });

    for (let launch = 1; launch < launchCount; launch += 1) app = await restartApp(app);

    expect(app.listAlertTimes()).toEqual(soonestAlertTimes);
  });
});
