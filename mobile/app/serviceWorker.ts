/** Lets the web build open offline, and reloads it on a new release at a moment when that interrupts nothing. */
export function startServiceWorker(): void {
  // Browsers offer none to a page that is served unencrypted.
  if (!('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  let installed = serviceWorker.controller !== null;
  let outdated = false;
  let touched = false;
  const reloadIfUnused = (): void => {
    if (outdated && (document.hidden || !touched)) location.reload();
  };
  // Offline these fail, and the next launch or return to the page tries again.
  const ignoreFailure = (): void => undefined;

  for (const type of ['pointerdown', 'keydown']) addEventListener(type, () => (touched = true), true);
  serviceWorker.addEventListener('controllerchange', () => {
    outdated = installed;
    installed = true;
    reloadIfUnused();
  });
  document.addEventListener('visibilitychange', () => {
    touched = false;
    reloadIfUnused();
    serviceWorker.ready.then((registration) => registration.update()).catch(ignoreFailure);
  });
  serviceWorker.register('/service-worker.js').catch(ignoreFailure);
}
