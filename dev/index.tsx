import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';

import { createBrowserServices } from './browserServices';
import { setDevSettings } from './devSettings';
import { DevPanel } from './panel/DevPanel';
import { SystemDialog } from './panel/SystemDialog';
import { applyPendingSeed } from './sampleData/applySeed';
import { createBrowserFileSystem } from './standIns/browserFileSystem';
import { addFault, addFileSystemFaults } from './standIns/simulatedFaults';
import './panel/devTools.css';

import { AppRoot } from '~/AppRoot';
import type { AppServices } from '~/services/appServices';

async function prepareServices(): Promise<AppServices> {
  const fileSystem = await createBrowserFileSystem();
  await applyPendingSeed(fileSystem);
  const services = createBrowserServices(addFileSystemFaults(fileSystem));
  window.devTools = { fileSystem, setDevSettings };
  const printToFile = addFault('printerMode', services.printer.printToFile);
  return { ...services, printer: { printToFile } };
}

const servicesPromise = prepareServices();

function BrowserApp(): ReactElement {
  return <AppRoot services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <>
    <Suspense>
      <BrowserApp />
    </Suspense>
    <SystemDialog />
    <DevPanel />
  </>
));
