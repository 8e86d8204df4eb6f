import { SwipeActions } from '../../src/features/reminders/components/list/SwipeActions.jsx';
import { createRange } from '../../src/shared/lib/collections.js';
import { addLocalMinutes } from '../../src/shared/lib/localDateTime.js';
import { buildReminder, NOW } from '../support/builders.js';
import { renderApp } from '../support/renderApp.jsx';
import { pressControl } from '../support/userActions.js';
import { recordRenders } from './profileComponent.jsx';

// SwipeActions holds all of a row's content.
jest.mock('../../src/features/reminders/components/list/SwipeActions.jsx', () =>
  require('./profileComponent.jsx').profileComponent(
    jest.requireActual('../../src/features/reminders/components/list/SwipeActions.jsx'),
    'SwipeActions',
  ),
);

// Two screenfuls: the test viewport shows 11 rows.
const MAX_MOUNTED_ROW_COUNT = 22;

const reminders = createRange(1, 1000).map((number) =>
  buildReminder({
    id: `reminder-${number}`,
    title: `دارو ${number}`,
    startAt: addLocalMinutes(NOW, 60 * number),
    repeat: { kind: 'daily', interval: 1 },
  }),
);

async function recordRenderedRowIds(performAction) {
  const renders = await recordRenders(SwipeActions, performAction);
  return [...new Set(renders.map(({ itemId }) => itemId))];
}

test('a list of 1,000 mounts only the rows near the viewport', async () => {
  const rowIds = await recordRenderedRowIds(() => renderApp({ reminders }));

  expect(rowIds).toContain('reminder-1');
  expect(rowIds.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('switching a row off renders no other row', async () => {
  await renderApp({ reminders });

  const rowIds = await recordRenderedRowIds(() => pressControl('روشن بودن دارو 3', 'switch'));

  expect(rowIds).toEqual(['reminder-3']);
});

test('switching a row on renders no other row', async () => {
  await renderApp({ reminders });
  await pressControl('روشن بودن دارو 3', 'switch');

  const rowIds = await recordRenderedRowIds(() => pressControl('روشن بودن دارو 3', 'switch'));

  expect(rowIds).toEqual(['reminder-3']);
});

test('a minute tick renders no row', async () => {
  const app = await renderApp({ reminders });

  const rowIds = await recordRenderedRowIds(() => app.advanceClockTo('1405/10/18 14:21'));

  expect(rowIds).toEqual([]);
});
