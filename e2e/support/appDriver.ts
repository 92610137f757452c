import type { Page } from '@playwright/test';

import type { DevSettings } from '~/dev/devSettings';
import type { Seed } from '~/dev/sampleData/applySeed';
import { DEV_SETTINGS_STORAGE_KEY, PENDING_SEED_STORAGE_KEY } from '~/dev/storageKeys';
import type { Language } from '~/types/preferences';

export type OpenOptions = Partial<Seed> & { path?: string; settings?: Partial<DevSettings> };

export type ReceivedFile = { name: string; mimeType: string; buffer: Buffer };

export type AppDriver = ReturnType<typeof createAppDriver>;

const START_TIMEOUT_MS = 100_000;

/** Runs in the page. */
async function fetchBase64(url: string): Promise<string> {
  const blob = await (await fetch(url)).blob();
  const reader = new FileReader();
  await new Promise((resolve) => {
    reader.onload = resolve;
    reader.readAsDataURL(blob);
  });
  return String(reader.result).replace(/^.*?base64,/, '');
}

export function createAppDriver(page: Page, language: Language) {
  async function waitForStart() {
    await page.waitForFunction(() => window.devTools, null, { timeout: START_TIMEOUT_MS });
  }

  async function readUrl(url: string) {
    return Buffer.from(await page.evaluate(fetchBase64, url), 'base64');
  }

  /** Returns what the stand-in for a system dialog holds, and closes it. */
  async function readSystemDialog(title: 'Share sheet' | 'Link' | 'System settings') {
    const dialog = page.getByRole('dialog', { name: title, exact: true });
    await dialog.waitFor();
    const [text] = await dialog.getByRole('blockquote').allTextContents();
    const files: ReceivedFile[] = [];
    for (const link of await dialog.getByRole('link').all()) {
      const { download, type, href } = await link.evaluate(
        ({ download, type, href }: HTMLAnchorElement) => ({ download, type, href })
      );
      files.push({ name: download, mimeType: type, buffer: await readUrl(href) });
    }
    await dialog.getByRole('button', { name: 'Close' }).click();
    return { text, files };
  }

  return {
    /** Erases all data, loads the seed and starts the app at `path`. */
    async open({ path = '/', settings, dataset = 'profile', ...seed }: OpenOptions = {}) {
      // Any static file gives access to the origin's storage without starting the app.
      await page.goto('/metadata.json');
      await page.evaluate(
        ({ settingsEntry, seedEntry }) => {
          localStorage.setItem(settingsEntry.key, JSON.stringify(settingsEntry.value));
          sessionStorage.setItem(seedEntry.key, JSON.stringify(seedEntry.value));
        },
        {
          settingsEntry: {
            key: DEV_SETTINGS_STORAGE_KEY,
            value: { state: { isPanelHidden: true, ...settings }, version: 0 },
          },
          seedEntry: {
            key: PENDING_SEED_STORAGE_KEY,
            value: { ...seed, dataset, preferences: { language, ...seed.preferences } },
          },
        }
      );
      await page.goto(path);
      await waitForStart();
    },

    /** Starts the app again at `path`, with the data that it has stored. */
    async restart(path = '/') {
      await page.goto(path);
      await waitForStart();
    },

    setSettings: (changes: Partial<DevSettings>) =>
      page.evaluate((settings) => window.devTools.setDevSettings(settings), changes),

    readSystemDialog,

    readSharedFiles: async () => (await readSystemDialog('Share sheet')).files,

    /** Runs `openChooser`, and answers the file chooser that it opens with `files`. */
    async chooseFiles(openChooser: () => Promise<void>, files: ReceivedFile[]) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
      await chooser.setFiles(files);
    },

    /** Returns the sorted paths of all files in the data directory. */
    listDataFiles: () =>
      page.evaluate(async () => {
        const { fileSystem } = window.devTools;
        const paths: string[] = [];
        const directoryPaths = [''];
        for (const directoryPath of directoryPaths) {
          const uri = `${fileSystem.documentDirectoryUri}data/${directoryPath}`;
          for (const { name, isDirectory } of await fileSystem.listDirectory(uri)) {
            if (isDirectory) directoryPaths.push(`${directoryPath}${name}/`);
            else paths.push(`${directoryPath}${name}`);
          }
        }
        return paths.sort();
      }),

    readDataFile: (path: string) => readUrl(`/files/document/data/${path}`),
  };
}
