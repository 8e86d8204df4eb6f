/** Runs work that no screen awaits: it reports each failure, and tracks what is still running. */
export function createOperationRunner(services) {
  const runningOperations = new Set();

  async function runAndReport(operation, performOperation) {
    try {
      await performOperation();
      return true;
    } catch (error) {
      services.reportCrash(error, { operation });
      return false;
    }
  }

  return {
    /** Resolves to whether `performOperation` succeeded. Never rejects. */
    runOperation(operation, performOperation) {
      const promise = runAndReport(operation, performOperation).finally(() =>
        runningOperations.delete(promise),
      );
      runningOperations.add(promise);
      return promise;
    },

    async waitUntilIdle() {
      while (runningOperations.size > 0) await Promise.all([...runningOperations]);
    },
  };
}
