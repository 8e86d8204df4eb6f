import { render, screen } from '@testing-library/react-native';
import { dequal } from 'dequal/lite';
import { Dimensions, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { App } from '../../src/app/App.jsx';
import { createRuntime } from '../../src/app/createRuntime.js';
import { selectAllReminders } from '../../src/shared/database/reminderRepository.js';
import { convertToInstant, convertToLocalDateTime } from '../../src/shared/lib/instant.js';
import { parseJalaliDateTime, serializeJalaliDateTime } from './builders.js';
import { createTestServices } from './createTestServices.js';
import { runAndSettle, settleApp } from './settleApp.js';

/** Starts a new process on the device `services`, and returns a handle for inspecting it. */
export async function launchApp(services, { fontScale = 1, wrapper } = {}) {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  // A change event would reach NativeWind listeners left by an earlier test's discarded render.
  if (!dequal(Dimensions.get('window'), window)) Dimensions.set({ window });
  useKeyboardState.setState({ isVisible: false });
  const runtime = createRuntime(services);
  render(<App runtime={runtime} />, { wrapper });
  await settleApp();

  return {
    ...runtime,

    readReminders: () => runtime.database.runTransaction(selectAllReminders),

    /** Returns the pending alerts as Jalali `1405/10/18 14:20`, soonest first. */
    listAlertTimes: () =>
      services.alertScheduler
        .listScheduled()
        .map(({ fireAt }) => serializeJalaliDateTime(convertToLocalDateTime(fireAt))),

    /** Moves the clock to Jalali `1405/10/18 14:20` and fires the alerts that are then due. */
    advanceClockTo: (jalaliDateTime) =>
      runAndSettle(() => {
        services.clock.setInstant(convertToInstant(parseJalaliDateTime(jalaliDateTime)));
        return services.alertScheduler.fireDueAlerts();
      }),

    failNextTransaction() {
      jest
        .spyOn(runtime.database, 'runTransaction')
        .mockRejectedValueOnce(new Error('Disk is full'));
    },

    endProcess() {
      screen.unmount();
      services.notifications.endProcess();
    },
  };
}

/** Renders the whole app on a new device. See `createTestServices` and `launchApp` for options. */
export async function renderApp({ contacts = [], ...options } = {}) {
  const services = await createTestServices({ ...options, platform: Platform.OS });
  services.contacts.setContacts(contacts);
  services.notifications.setPermission(
    options.permission ?? { isGranted: true, canAskAgain: true },
  );
  return launchApp(services, options);
}

export function restartApp(app) {
  app.endProcess();
  return launchApp(app.services);
}
