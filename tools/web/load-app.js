// Copied into the web export. It is the page's only script: it applies a waiting update, or else starts the app.
//
// A new version installs in the background, then waits: activating it would delete the lazy chunks that open pages
// still need. It activates once every tab is closed, or when the only tab loads.

const TAB_LOCK = 'open-tab';
const ACTIVATION_TIMEOUT_MS = 5000;

/** Resolves once the lock is granted. Each tab holds it for as long as it lives, which is how tabs are counted. */
function acquireTabLock() {
  return new Promise((resolve) => {
    navigator.locks.request(TAB_LOCK, { mode: 'shared' }, () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

async function isOnlyTab() {
  const { held } = await navigator.locks.query();
  return held.filter(({ name }) => name === TAB_LOCK).length === 1;
}

/**
 * Must run before the app does: a browser activates the waiting worker only while the active one is idle, and each
 * request of the app wakes that one. On success the page reloads before the promise resolves.
 */
async function applyWaitingUpdate() {
  const [registration] = await Promise.all([navigator.serviceWorker.getRegistration(), acquireTabLock()]);
  const waitingWorker = registration?.waiting;
  if (!waitingWorker || !(await isOnlyTab())) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  waitingWorker.postMessage({ type: 'SKIP_WAITING' });
  await new Promise((resolve) => setTimeout(resolve, ACTIVATION_TIMEOUT_MS));
}

function runPreloadedScripts() {
  for (const link of document.querySelectorAll('link[rel="preload"][as="script"]')) {
    const script = document.createElement('script');
    script.src = link.href;
    // Keeps them in document order.
    script.async = false;
    document.body.append(script);
  }
}

function registerServiceWorkerAfterLoad() {
  const register = () => navigator.serviceWorker.register('/sw.js');
  if (document.readyState === 'complete') register();
  else addEventListener('load', register);
}

async function loadApp() {
  // There is none over plain HTTP, except on localhost.
  if (!('serviceWorker' in navigator)) return runPreloadedScripts();
  await applyWaitingUpdate().catch(console.warn);
  runPreloadedScripts();
  registerServiceWorkerAfterLoad();
}

loadApp();
