import type { Page } from '@playwright/test';

/**
 * The app shows a keystroke before it has stored it, so call this between typing and reloading. A read waits for the
 * writes before it. It reads twice, because the app starts its last write only once the previous one has committed.
 */
export function waitForDraftWrites(page: Page) {
  return page.evaluate(async () => {
    const getResult = (request: IDBRequest) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = (await getResult(indexedDB.open('cahier-files'))) as IDBDatabase;
    const countFiles = () => getResult(database.transaction('files').objectStore('files').count());
    await countFiles();
    await countFiles();
    database.close();
  });
}
