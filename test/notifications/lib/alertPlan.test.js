import { buildAlertPlan } from '../../../src/notifications/lib/alertPlan.js';
import { createRange } from '../../../src/shared/lib/collections.js';
import { addInstantMinutes } from '../../../src/shared/lib/instant.js';
import { DEFAULT_SETTINGS } from '../../../src/shared/lib/settingsSchema.js';
import { buildReminder, NOW, NOW_INSTANT } from '../../support/builders.js';

test.each([
  { snoozeCount: 4, expectedSnoozeCount: 4, expectedWindowCount: 60 },
  { snoozeCount: 5, expectedSnoozeCount: 5, expectedWindowCount: 59 },
  { snoozeCount: 70, expectedSnoozeCount: 61, expectedWindowCount: 3 },
])(
  '$snoozeCount snoozes leave $expectedWindowCount slots to the window',
  ({ snoozeCount, expectedSnoozeCount, expectedWindowCount }) => {
    const snoozedReminders = createRange(1, snoozeCount).map((index) =>
      buildReminder({
        id: `snoozed-${index}`,
        startAt: NOW,
        snoozedUntil: addInstantMinutes(NOW_INSTANT, index),
      }),
    );

    const { expectedAlerts } = buildAlertPlan({
      reminders: [buildReminder({ repeat: { kind: 'daily', interval: 1 } }), ...snoozedReminders],
      alertRows: [],
      pendingAlerts: [],
      settings: DEFAULT_SETTINGS,
      now: { instant: NOW_INSTANT, localDateTime: NOW },
    });

    expect(expectedAlerts.map(({ kind }) => kind)).toEqual([
      ...Array(expectedSnoozeCount).fill('snooze'),
      ...Array(expectedWindowCount).fill('occurrence'),
    ]);
  },
);
