/** Resolves once the worker that serves `FileSystem.getFileUri` controls the page. */
export async function registerFileServiceWorker(): Promise<void> {
  const {serviceWorker} = navigator;
  await serviceWorker.register('/fileServiceWorker.js');
  const registration = await serviceWorker.ready;
  if (!serviceWorker.controller) {
    await new Promise(resolve => {
      serviceWorker.addEventListener('controllerchange', resolve, {once: true});
      registration.active?.postMessage('claim');
    });
  }
}
