import { act, screen } from '@testing-library/react-native';
import { Sheet } from '../../src/shared/components/sheet/Sheet.jsx';

// A press can start a write, which closes a sheet, which opens another screen or sheet.
const SETTLE_ROUND_COUNT = 3;
const ANIMATION_MS = 260;
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 400 } } };

/** A sheet opens only once it has been measured, and the test renderer measures nothing. */
function measureSheets() {
  const hostViews = screen
    .UNSAFE_queryAllByType(Sheet)
    .flatMap((sheet) => sheet.findAll(({ type }) => typeof type === 'string'));
  for (const { props } of hostViews) {
    props.onLayout?.(LAYOUT_EVENT);
    props.onContentSizeChange?.(390, 300);
  }
}

/** Lets pending promises, layouts and animations finish. */
export async function settleApp() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(async () => {
      measureSheets();
      await jest.advanceTimersByTimeAsync(ANIMATION_MS);
    });
  }
}

export async function runAndSettle(action) {
  await act(async () => {
    await action();
  });
  await settleApp();
}
