// Copied into the web export. It is the page's only script: it applies a waiting update, or else starts the app.
//
// A new version installs in the background, then waits: activating it would delete the lazy chunks that open pages
// still need. It activates once every tab is closed, or when the only tab loads.

const TAB_LOCK = 'open-tab';
const UPDATE_TIMEOUT_MS = 5000;

const waitForever = () => new Promise(() => {});
const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** Resolves once the lock is granted. Each tab holds it for as long as it lives, which is how tabs are counted. */
function acquireTabLock() {
  return new Promise((resolve, reject) => {
    const holdLock = () => {
      resolve();
      return waitForever();
    };
    navigator.locks.request(TAB_LOCK, { mode: 'shared' }, holdLock).catch(reject);
  });
}

async function isOnlyTab() {
  const { held } = await navigator.locks.query();
  return held.filter(({ name }) => name === TAB_LOCK).length === 1;
}

/**
 * Resolves only if there is no update to apply. It must run before the app does: Chromium activates the waiting worker
 * only while the active one is idle, and each request of the app wakes that one.
 */
async function applyWaitingUpdate() {
  const [registration] = await Promise.all([navigator.serviceWorker.getRegistration(), acquireTabLock()]);
  const waitingWorker = registration?.waiting;
  if (!waitingWorker || !(await isOnlyTab())) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  waitingWorker.postMessage({ type: 'SKIP_WAITING' });
  await waitForever();
}

function runScript(url) {
  return new Promise((resolve) => {
    const script = document.createElement('script');
    script.src = url;
    // Scripts then run in the order of their insertion.
    script.async = false;
    script.onload = resolve;
    document.body.append(script);
  });
}

async function loadApp() {
  // False over plain HTTP, except on localhost.
  const supportsServiceWorker = 'serviceWorker' in navigator;
  if (supportsServiceWorker) await Promise.race([applyWaitingUpdate().catch(console.warn), sleep(UPDATE_TIMEOUT_MS)]);
  const preloadLinks = [...document.querySelectorAll('link[rel="preload"][as="script"]')];
  await Promise.all(preloadLinks.map((link) => runScript(link.href)));
  // Last, so that precaching does not compete with the first load for bandwidth.
  if (supportsServiceWorker) await navigator.serviceWorker.register('/sw.js');
}

void loadApp();
