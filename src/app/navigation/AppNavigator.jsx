import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { MonthScreen } from '../../features/calendar/screens/MonthScreen.jsx';
import { HelpScreen } from '../../features/help/screens/HelpScreen.jsx';
import { HelpTopicScreen } from '../../features/help/screens/HelpTopicScreen.jsx';
import { EditorNavigator } from '../../features/reminders/screens/EditorNavigator.jsx';
import { ReminderDetailScreen } from '../../features/reminders/screens/ReminderDetailScreen.jsx';
import { ReminderListScreen } from '../../features/reminders/screens/ReminderListScreen.jsx';
import { DefaultMelodyScreen } from '../../features/settings/screens/DefaultMelodyScreen.jsx';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen.jsx';
import { usePalette } from '../../shared/hooks/usePalette.js';
import { useRuntime } from '../../shared/hooks/useRuntime.js';
import { ROUTES } from '../../shared/lib/routes.js';
import { STACK_SCREEN_OPTIONS } from '../../shared/lib/stackScreenOptions.js';
import { useHiddenSplashScreen } from '../hooks/useHiddenSplashScreen.js';
import { startLifecycle } from '../startLifecycle.js';
import { openReminderFromAlert } from './openReminderFromAlert.js';

const Stack = createNativeStackNavigator();

export function AppNavigator() {
  const runtime = useRuntime();
  const { background } = usePalette();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  useHiddenSplashScreen();
  useEffect(() => startLifecycle(runtime), [runtime]);
  useEffect(() => {
    if (!isReady) return undefined;
    return runtime.alerts.startListening({
      onOpenReminder: (reminderId) => openReminderFromAlert(navigationRef, reminderId),
    });
  }, [isReady, navigationRef, runtime]);

  return (
    <NavigationContainer
      ref={navigationRef}
      direction="rtl"
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name={ROUTES.reminderList} component={ReminderListScreen} />
        <Stack.Screen name={ROUTES.reminderDetail} component={ReminderDetailScreen} />
        <Stack.Screen name={ROUTES.reminderEditor} component={EditorNavigator} />
        <Stack.Screen name={ROUTES.calendar} component={MonthScreen} />
        <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
        <Stack.Screen name={ROUTES.defaultMelody} component={DefaultMelodyScreen} />
        <Stack.Screen name={ROUTES.help} component={HelpScreen} />
        <Stack.Screen name={ROUTES.helpTopic} component={HelpTopicScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
