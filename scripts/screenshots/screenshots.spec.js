import { test } from '@playwright/test';
import { openApp } from '../../test/e2e/appDriver.js';
import { EDITOR_FLOWS } from './editorFlows.js';
import { LIST_FLOWS } from './listFlows.js';
import { SECONDARY_FLOWS } from './secondaryFlows.js';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_MS = 600;
const EXPO_OVERLAY_SELECTOR = '#error-overlay, #error-toast, .__expo_fast_refresh';
const DEVICES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 20 } },
  { viewport: { width: 320, height: 640 }, insets: { top: 24, bottom: 0 } },
];
// Each flow drives the app from an empty start, and calls `captureScreen(name)` at each state.
const FLOWS = { ...LIST_FLOWS, ...EDITOR_FLOWS, ...SECONDARY_FLOWS };

for (const { viewport, insets } of DEVICES) {
  for (const colorScheme of ['light', 'dark']) {
    const variantName = `${colorScheme}-${viewport.width}`;

    test.describe(variantName, () => {
      test.use({ viewport, colorScheme });

      for (const [flowName, runFlow] of Object.entries(FLOWS)) {
        test(flowName, async ({ page }) => {
          const session = await page.context().newCDPSession(page);
          await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await openApp(page);
          await runFlow(page, async function captureScreen(name) {
            await page.addStyleTag({
              content: `${EXPO_OVERLAY_SELECTOR} { display: none !important }`,
            });
            await page.waitForTimeout(SETTLE_MS);
            await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${name}.png` });
          });
        });
      }
    });
  }
}
