// Copied into the web export, and run by its page.
//
// A new version installs in the background, then waits: taking over would delete the lazy chunks that open pages
// still need. It takes over once every tab is closed, or as the only tab loads, before anything is under way in it.

const TAB_LOCK = 'open-tab';

async function updateIfAlone() {
  const registration = await navigator.serviceWorker.getRegistration();
  const { held } = await navigator.locks.query();
  if (!registration?.waiting || held.filter(({ name }) => name === TAB_LOCK).length > 1) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
}

// There is none over plain HTTP, except on localhost.
if ('serviceWorker' in navigator) {
  // Each tab holds the lock for as long as it lives, which is how they are counted.
  navigator.locks.request(TAB_LOCK, { mode: 'shared' }, () => new Promise(updateIfAlone));
  addEventListener('load', () => navigator.serviceWorker.register('/sw.js'));
}
