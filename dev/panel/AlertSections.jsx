import { formatInstant } from './formatInstant.js';

const LABEL_BY_ACTION = { open: 'Open', snooze: 'Snooze', done: 'Done' };

export function AlertSections({ services: { notifications, alertScheduler } }) {
  const deliveredAlerts = notifications.listDelivered();
  const pendingAlerts = alertScheduler.listScheduled();
  return (
    <>
      <section aria-label="Delivered alerts">
        <h2>Delivered ({deliveredAlerts.length})</h2>
        <ul dir="rtl">
          {deliveredAlerts.toReversed().map(({ notificationId, title, body }) => (
            <li key={notificationId}>
              <strong>{title}</strong>
              <p>{body}</p>
              {Object.entries(LABEL_BY_ACTION).map(([action, label]) => (
                <button
                  key={action}
                  onClick={() => notifications.respondToAlert(notificationId, action)}
                >
                  {label}
                </button>
              ))}
            </li>
          ))}
        </ul>
      </section>
      <section aria-label="Pending alerts">
        <h2>Pending ({pendingAlerts.length})</h2>
        <ul dir="rtl">
          {pendingAlerts.map(({ notificationId, title, kind, fireAt, melodyId }) => (
            <li key={notificationId}>
              <strong>{title}</strong>
              <p>
                {formatInstant(fireAt)} <bdi>({`${kind}, ${melodyId}`})</bdi>
              </p>
            </li>
          ))}
        </ul>
      </section>
    </>
  );
}
