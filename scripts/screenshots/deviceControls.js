/** Calls a method of one of the dev entry point's fake services. */
export function callService(page, serviceName, methodName, argument) {
  return page.evaluate(
    ([service, method, value]) => window.yadaneh.services[service][method](value),
    [serviceName, methodName, argument],
  );
}

export async function denyNotifications(page) {
  await callService(page, 'notifications', 'setPermission', {
    isGranted: false,
    canAskAgain: false,
  });
  await callService(page, 'appState', 'enterForeground');
}

export async function scrollDown(page, distance = 5000) {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, distance);
}
