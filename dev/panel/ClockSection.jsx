import { addInstantMinutes } from '../../src/shared/lib/instant.js';
import { formatInstant } from './formatInstant.js';

const MINUTES_BY_LABEL = { '+10 min': 10, '+1 hour': 60, '+1 day': 1440 };

export function ClockSection({ services: { clock, alertScheduler } }) {
  const [nextAlert] = alertScheduler.listScheduled();
  return (
    <section>
      <h2>Clock</h2>
      <p dir="rtl">{formatInstant(clock.getInstant())}</p>
      {Object.entries(MINUTES_BY_LABEL).map(([label, minuteCount]) => (
        <button
          key={label}
          onClick={() => clock.setInstant(addInstantMinutes(clock.getInstant(), minuteCount))}
        >
          {label}
        </button>
      ))}
      <button disabled={!nextAlert} onClick={() => clock.setInstant(nextAlert.fireAt)}>
        Next alert
      </button>
    </section>
  );
}
