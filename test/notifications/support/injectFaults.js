export const SCHEDULER_METHODS = ['schedule', 'cancel', 'cancelAll', 'pending'];

export class InjectedError extends Error {}

/** Makes the `methodNames` of `target` reject whenever `shouldFail(...parameters)` is true. */
export function injectFaults(target, methodNames, shouldFail = () => true) {
  const originalMethods = Object.fromEntries(methodNames.map((name) => [name, target[name]]));
  let failureCount = 0;
  for (const name of methodNames) {
    target[name] = async (...parameters) => {
      if (!shouldFail(...parameters)) return originalMethods[name](...parameters);
      failureCount += 1;
      throw new InjectedError(`Injected failure in ${name}`);
    };
  }
  return {
    getFailureCount: () => failureCount,
    restoreMethods: () => Object.assign(target, originalMethods),
  };
}
