import { useEffect, useReducer } from 'react';
import { loadSampleReminders } from '../sampleReminders.js';
import { AlertSections } from './AlertSections.jsx';
import { ClockSection } from './ClockSection.jsx';
import { HandOffSection } from './HandOffSection.jsx';
import { PermissionSection } from './PermissionSection.jsx';

const REFRESH_INTERVAL_MS = 250;

/** Shows and controls the fake device. The fakes emit no events, so it polls them. */
export function DevicePanel({ runtime }) {
  const { services } = runtime;
  const [, refreshPanel] = useReducer((refreshCount) => refreshCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <aside className="device-panel" dir="ltr" lang="en">
      <ClockSection services={services} />
      <AlertSections services={services} />
      <PermissionSection services={services} />
      <HandOffSection services={services} />
      <section>
        <h2>Data</h2>
        <button onClick={() => loadSampleReminders(runtime)}>Load sample reminders</button>
      </section>
    </aside>
  );
}
