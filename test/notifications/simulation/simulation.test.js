import { groupBy } from '../../../src/shared/lib/collections.js';
import { InjectedError } from '../support/injectFaults.js';
import { runSimulation } from './runSimulation.js';

const SEED = Number(process.env.SIMULATION_SEED ?? 1405);
const TIMEOUT_MS = 180_000;

describe(`a year of 30 reminders with seed ${SEED}`, () => {
  let log;

  beforeAll(async () => {
    log = await runSimulation({ seed: SEED, reminderCount: 30, dayCount: 365 });
  }, TIMEOUT_MS);

  test('delivers every due alert on time unless a fault is unrepaired', () => {
    expect(log.missedAlerts.filter(({ hadFault }) => !hadFault)).toEqual([]);
  });

  test('shows each missed occurrence and snooze as overdue', () => {
    const missedAlerts = log.missedAlerts.filter(({ kind }) => kind !== 'advance');

    expect(missedAlerts).not.toEqual([]);
    expect(missedAlerts.filter(({ isOverdue }) => !isOverdue)).toEqual([]);
  });

  test('delivers nothing unexpected unless a fault is unrepaired', () => {
    const unexpectedAlerts = log.firedAlerts.filter(
      (alert) => !alert.isExpected && !alert.isDelayed,
    );

    expect(unexpectedAlerts.filter(({ hadFault }) => !hadFault)).toEqual([]);
  });

  test('delivers no alert twice', () => {
    const alertsByText = groupBy(
      log.firedAlerts,
      ({ reminderId, title, body }) => `${reminderId} ${title} ${body.split('\n')[0]}`,
    );
    // Two expected alerts are distinct even if a failed rewrite left one with the other's text.
    const duplicates = [...alertsByText.values()].filter(
      (alerts) => alerts.length > 1 && !alerts.every(({ isExpected }) => isExpected),
    );

    expect(duplicates).toEqual([]);
  });

  test('delivers at most one alert per reminder and instant', () => {
    const keys = log.firedAlerts
      .filter(({ hadFault }) => !hadFault)
      .map(({ reminderId, fireAt }) => `${reminderId} ${fireAt}`);

    expect(new Set(keys).size).toBe(keys.length);
  });

  test('delivers nothing for a paused or deleted reminder', () => {
    expect(log.firedAlerts.filter(({ isPausedOrDeleted }) => isPausedOrDeleted)).toEqual([]);
  });

  test('reaches 64 pending alerts and never exceeds it', () => {
    expect(Math.max(...log.pendingCounts)).toBe(64);
  });

  test('reports only injected errors', () => {
    expect(log.crashReports.filter(({ error }) => !(error instanceof InjectedError))).toEqual([]);
  });

  test.each(['occurrence', 'advance', 'snooze'])('exercises %s alerts', (kind) => {
    expect(log.firedAlerts.filter((alert) => alert.kind === kind).length).toBeGreaterThan(50);
  });
});
