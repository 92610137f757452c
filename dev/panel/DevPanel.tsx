import { type ReactElement, useState } from 'react';

import { ModalDialog } from './ModalDialog';

import {
  assistantModeSchema,
  faultModeSchema,
  setDevSettings,
  useDevSettings,
} from '~/dev/devSettings';
import type { Seed } from '~/dev/sampleData/applySeed';
import { PENDING_SEED_STORAGE_KEY } from '~/dev/storageKeys';

const SWITCHES = [
  ['isCameraDenied', 'Camera denied'],
  ['isPhotoLibraryDenied', 'Photo library denied'],
  ['isMicrophoneDenied', 'Microphone denied'],
  ['isStorageLow', 'Low storage'],
  ['isOffline', 'Offline'],
  ['isSingleFileShare', 'Share one file at a time'],
] as const;

const MODES = [
  ['fileReadMode', 'File reads', faultModeSchema.options],
  ['fileWriteMode', 'File writes', faultModeSchema.options],
  ['printerMode', 'Printer', faultModeSchema.options],
  ['assistantMode', 'Assistant', assistantModeSchema.options],
] as const;

const SEEDS: [label: string, seed: Seed][] = [
  ['Sample business', { dataset: 'sample' }],
  ['100 jobs', { dataset: 'profile', generatedJobCount: 100 }],
  ['1,500 jobs', { dataset: 'profile', generatedJobCount: 1_500 }],
  ['10,000 jobs', { dataset: 'profile', generatedJobCount: 10_000 }],
  ['Nothing (fresh install)', { dataset: 'none' }],
];

function restartWithSeed(seed: Seed): void {
  if (!confirm('This erases the data of Faena in this browser. Continue?')) return;
  sessionStorage.setItem(PENDING_SEED_STORAGE_KEY, JSON.stringify(seed));
  location.assign('/');
}

/** Opens from a tab that is narrower than the screens' gutter, so it covers no control. */
export function DevPanel(): ReactElement | null {
  const settings = useDevSettings();
  const [isOpen, setIsOpen] = useState(false);

  if (settings.isPanelHidden) return null;
  if (!isOpen) {
    return (
      <button type="button" className="dev-tab" onClick={() => setIsOpen(true)}>
        DEV
      </button>
    );
  }
  return (
    <ModalDialog title="Dev panel" onClose={() => setIsOpen(false)}>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={settings[name]}
            onChange={({ target }) => setDevSettings({ [name]: target.checked })}
          />
        </label>
      ))}
      {MODES.map(([name, label, options]) => (
        <label key={name}>
          {label}
          <select
            value={settings[name]}
            onChange={({ target }) => setDevSettings({ [name]: target.value })}>
            {options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <fieldset>
        <legend>Replace all data with</legend>
        {SEEDS.map(([label, seed]) => (
          <button key={label} type="button" onClick={() => restartWithSeed(seed)}>
            {label}
          </button>
        ))}
      </fieldset>
    </ModalDialog>
  );
}
