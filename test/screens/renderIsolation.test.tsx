import { AUTOSAVE_DELAY_MS } from '~/services/autosaveQueue';
import { createFakeServices } from '~/test/fakes/fakeServices';
import { buildJobDetails, buildLineItem, buildProfile } from '~/test/support/builders';
import { advanceTime, press, renderApp, typeText } from '~/test/support/renderApp';

const mockRenderedNames = new Set<string>();

/** Wraps a module's component so that any render inside it records `name`. */
function mockProfiledModule(modulePath: string, name: string) {
  const { Profiler } = jest.requireActual('react');
  const Component = jest.requireActual(modulePath)[name];
  return {
    [name]: (props: object) => (
      <Profiler id={name} onRender={() => mockRenderedNames.add(name)}>
        <Component {...props} />
      </Profiler>
    ),
  };
}

jest.mock('~/components/jobs/JobListScreen', () =>
  mockProfiledModule('~/components/jobs/JobListScreen', 'JobListScreen')
);
jest.mock('~/components/jobs/InfoTab', () =>
  mockProfiledModule('~/components/jobs/InfoTab', 'InfoTab')
);
jest.mock('~/components/jobs/NotesTab', () =>
  mockProfiledModule('~/components/jobs/NotesTab', 'NotesTab')
);
jest.mock('~/components/pricing/PricingTab', () =>
  mockProfiledModule('~/components/pricing/PricingTab', 'PricingTab')
);
jest.mock('~/components/documents/DocumentsTab', () =>
  mockProfiledModule('~/components/documents/DocumentsTab', 'DocumentsTab')
);

test.each([
  { tab: 'Info', field: 'Street', text: '902 Birch Road', componentName: 'InfoTab' },
  { tab: 'Notes', field: 'Notes', text: 'Gate code 4471', componentName: 'NotesTab' },
  { tab: 'Pricing', field: 'Tax rate', text: '8.25', componentName: 'PricingTab' },
])(
  'typing in $field, and its autosave, render only the $tab tab',
  async ({ tab, field, text, componentName }) => {
    const jobDetails = [buildJobDetails({ lineItems: [buildLineItem()] })];
    await renderApp(createFakeServices({ seed: { profile: buildProfile(), jobDetails } }));
    await press(/^Ana Ruiz/);
    for (const name of ['Notes', 'Pricing', 'Documents', tab]) await press(name, 'tab');
    await advanceTime(AUTOSAVE_DELAY_MS);
    mockRenderedNames.clear();

    await typeText(field, text);
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect([...mockRenderedNames]).toEqual([componentName]);
  }
);
