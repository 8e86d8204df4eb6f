import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { MINUTES_PER_HOUR } from '../../shared/lib/localDateTime.js';
import { parseResponse } from '../adapters/notificationFormat.js';
import { createOperationRunner } from '../createOperationRunner.js';

// The OS stores these names across app updates.
const REFILL_TASK = 'refill-alerts';
const RESPONSE_TASK = 'handle-alert-response';

// Registering a stored task again does nothing, so a new interval needs a new `REFILL_TASK` name.
const REFILL_INTERVAL_MINUTES = 3 * MINUTES_PER_HOUR;

function defineRefillTask(alerts, runOperation) {
  TaskManager.defineTask(REFILL_TASK, async () => {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    return (await alerts.reconcileAlerts()) ? Success : Failed;
  });
  runOperation('registerRefillTask', () =>
    BackgroundTask.registerTaskAsync(REFILL_TASK, { minimumInterval: REFILL_INTERVAL_MINUTES }),
  );
}

// Android may end the process as soon as the task's promise settles.
function defineResponseTask(alerts, runOperation) {
  TaskManager.defineTask(RESPONSE_TASK, async ({ data, error }) => {
    await runOperation('runResponseTask', async () => {
      if (error) throw new Error(`Task ${RESPONSE_TASK} failed: ${error.message}`);
      const response = parseResponse(data);
      if (response) await alerts.handleResponse(response);
    });
  });
  runOperation('registerResponseTask', () => Notifications.registerTaskAsync(RESPONSE_TASK));
}

/** Call at the entry point's top level: the OS can start the process without mounting React. */
export function defineBackgroundTasks({ services, alerts }) {
  const { runOperation } = createOperationRunner(services);
  defineRefillTask(alerts, runOperation);
  if (Platform.OS === 'android') defineResponseTask(alerts, runOperation);
  alerts.startHeadlessListening();
}
