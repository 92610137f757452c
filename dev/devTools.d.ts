import type { setDevSettings } from './devSettings';

import type { FileSystem } from '~/services/device/fileSystem';

declare global {
  interface Window {
    /** For Playwright and the browser's console. It is set once any sample data is loaded. */
    devTools: { fileSystem: FileSystem; setDevSettings: typeof setDevSettings };
  }
}
