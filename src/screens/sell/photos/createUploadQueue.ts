export interface UploadQueue {
  /** Returns the existing promise if a task for `photoId` is queued or running. */
  enqueueTask(
    photoId: string,
    runTask: (signal: AbortSignal) => Promise<void>,
  ): Promise<void>;
  abortTask(photoId: string): void;
  abortAllTasks(): void;
}

/** Runs one task at a time, so that each upload has a slow link's whole bandwidth. */
export function createUploadQueue(): UploadQueue {
  const tasks = new Map<
    string,
    {controller: AbortController; completion: Promise<void>}
  >();
  let lastCompletion: Promise<unknown> = Promise.resolve();

  return {
    enqueueTask(photoId, runTask) {
      const existingTask = tasks.get(photoId);
      if (existingTask) {
        return existingTask.completion;
      }
      const controller = new AbortController();
      const {signal} = controller;
      const completion = lastCompletion
        .then(() => (signal.aborted ? undefined : runTask(signal)))
        .finally(() => tasks.delete(photoId));
      tasks.set(photoId, {controller, completion});
      lastCompletion = Promise.allSettled([completion]);
      return completion;
    },
    abortTask: photoId => tasks.get(photoId)?.controller.abort(),
    abortAllTasks: () => tasks.forEach(({controller}) => controller.abort()),
  };
}
