/** Lets a test make an asynchronous operation fail or stay pending. */
export function createFailureSwitch(errorMessage: string) {
  let isFailing = false;
  let pendingResume = Promise.resolve();

  return {
    setFailing: (value = true) => {
      isFailing = value;
    },
    /** Keeps operations pending until the returned function is called. */
    pauseOperations: () => {
      let resumeOperations = () => {};
      pendingResume = new Promise(resolve => {
        resumeOperations = resolve;
      });
      return resumeOperations;
    },
    runOperation: async <Result>(operation: () => Result) => {
      await pendingResume;
      if (isFailing) {
        throw new Error(errorMessage);
      }
      return operation();
    },
  };
}
