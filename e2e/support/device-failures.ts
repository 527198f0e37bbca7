/** Produces the states that a healthy browser never shows. Call each before `page.goto`. */
import type { Page } from '@playwright/test';

/** Makes each SQLite query that contains `sqlFragment` fail, or never finish. */
export function interceptQueries(page: Page, sqlFragment: string, outcome: 'fail' | 'stall') {
  return page.addInitScript(
    (options) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message) {
        const isIntercepted = message.data?.source?.includes(options.sqlFragment);
        if (isIntercepted && options.outcome === 'stall') return;
        if (isIntercepted) message.data.source = 'SELECT * FROM missing_table';
        postMessage.call(this, message);
      };
    },
    { sqlFragment, outcome },
  );
}

/** A browser's file chooser needs no permission, so this makes it throw the error that a phone reports. */
export function denyPhotoAccess(page: Page) {
  return page.addInitScript(() => {
    HTMLInputElement.prototype.dispatchEvent = () => {
      throw Object.assign(new Error('User rejected permissions'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    };
  });
}
