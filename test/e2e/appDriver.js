// Drives the dev entry point the way a user does: by touch, and by accessible name.

// Friday 18 Dey 1405, 14:20 in Tehran.
const FIXED_INSTANT = '2027-01-08T10:50:00.000Z';
const SWIPE_STEP_COUNT = 12;
const FRAME_MS = 16;
// Long enough for a release to carry no velocity.
const RELEASE_DELAY_MS = 200;
const ANIMATION_MS = 400;

export async function openApp(page, urlParams = {}) {
  await page.goto(`/?${new URLSearchParams({ now: FIXED_INSTANT, ...urlParams })}`);
  await page.getByRole('main').getByRole('button').first().waitFor();
}

/** A string `name` must match exactly. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last();
}

export function getVisibleText(page, text) {
  return page.getByRole('main').getByText(text).filter({ visible: true }).last();
}

export async function tapControl(page, name, role) {
  await getControl(page, name, role).tap();
}

export async function typeText(page, name, text) {
  await getControl(page, name, 'textbox').fill(text);
}

export async function loadSamples(page) {
  await page.evaluate(() => window.yadaneh.loadSampleReminders());
}

export async function setClock(page, instant) {
  await page.evaluate(
    (nextInstant) => window.yadaneh.services.clock.setInstant(nextInstant),
    instant,
  );
}

/** Touches the centre of `locator`, moves by the given distance, waits `holdMs` and releases. */
export async function dragTouch(locator, { deltaX = 0, deltaY = 0, holdMs = RELEASE_DELAY_MS }) {
  const page = locator.page();
  await locator.waitFor();
  await page.waitForTimeout(ANIMATION_MS);
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, progress) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        { x: x + width / 2 + deltaX * progress, y: y + height / 2 + deltaY * progress },
      ],
    });

  await sendTouch('touchStart', 0);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    // Slows down towards the end, as a finger does.
    await sendTouch('touchMove', 1 - (1 - step / SWIPE_STEP_COUNT) ** 3);
    await page.waitForTimeout(FRAME_MS);
  }
  await page.waitForTimeout(holdMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.waitForTimeout(ANIMATION_MS);
}
