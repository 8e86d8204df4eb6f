// What a user does to the rendered app. Controls are found by role and accessible name.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { dates } from '../../src/shared/i18n/fa/dates.js';
import { parseTypedInteger } from '../../src/shared/lib/text.js';
import { runAndSettle, settleApp } from './settleApp.js';

const MONTH_NAMES = Object.values(dates.months);

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

/** For a control whose visible text is also another control's. */
export async function pressLabel(label) {
  fireEvent.press(screen.getByLabelText(label));
  await settleApp();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export function pressHardwareBack() {
  return runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Runs `edit`, `share` or `delete` on the list row whose text starts with `title`. */
export async function runRowAction(title, actionName) {
  const row = screen.getByRole('button', { name: title });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await settleApp();
}

/** Steps a wheel to `targetValue`, as a screen reader does. */
export async function turnWheel(label, targetValue) {
  const wheel = screen.getByRole('adjustable', { name: label });
  const text = wheel.props['aria-valuetext'];
  const stepCount = targetValue - (parseTypedInteger(text) ?? MONTH_NAMES.indexOf(text) + 1);
  const nativeEvent = { actionName: stepCount > 0 ? 'increment' : 'decrement' };
  for (let step = 0; step < Math.abs(stepCount); step += 1) {
    await act(async () => fireEvent(wheel, 'accessibilityAction', { nativeEvent }));
  }
}

/** `date` is Jalali `1405/10/18`. */
export async function pickDate(date) {
  const [year, month, day] = date.split('/').map(Number);
  await turnWheel('سال', year);
  await turnWheel('ماه', month);
  await turnWheel('روز', day);
  await settleApp();
}

export async function pickTime(time) {
  const [hour, minute] = time.split(':').map(Number);
  await turnWheel('ساعت', hour);
  await turnWheel('دقیقه', minute);
  await settleApp();
}

export async function pickDateTime(dateTime) {
  const [date, time] = dateTime.split(' ');
  await pickDate(date);
  await pickTime(time);
}

export function openQuickSheet() {
  return pressControl(/^یادآوری (سریع|تازه)$/);
}

/** Opens the editor for a new reminder and fills it. The repeat panel stays expanded. */
export async function fillNewEditor({ title = 'دارو', jalaliStartAt, repeatKind } = {}) {
  await openQuickSheet();
  await pressControl('گزینه‌های بیشتر');
  await typeText('عنوان', title);
  if (jalaliStartAt) {
    await pressControl(/^شروع/);
    await pickDateTime(jalaliStartAt);
  }
  if (repeatKind) {
    await pressControl(/^تکرار/);
    await pressControl(repeatKind, 'radio');
  }
}
