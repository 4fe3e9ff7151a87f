import type { Page } from '@playwright/test';

/** Everything that the app keeps in a browser, as one text. */
export function storedText(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const answerTo = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const places: unknown[] = [{ ...localStorage }, { ...sessionStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await answerTo(indexedDB.open(name!));
      for (const store of database.objectStoreNames) {
        places.push(await answerTo(database.transaction(store).objectStore(store).getAll()));
      }
      database.close();
    }
    return JSON.stringify(places);
  });
}
