import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { AppProviders } from '~/components/app/AppProviders';
import type { AppServices } from '~/services/appServices';

/** Runs the promises and timers that are due within `durationMs` of fake time. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on `services`, with fake timers, and waits for startup. */
export async function renderApp(services: AppServices, initialUrl = '/') {
  jest.mocked(AppState.addEventListener).mockClear();
  const app = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
  await advanceTime();
  return app;
}

/** Presses the control with this accessible name, and waits for the work that it starts. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

/** Replaces a field's text and leaves the focus in it. */
export async function typeText(label: string | RegExp, text: string): Promise<void> {
  const elements = await screen.findAllByLabelText(label);
  // A tab or a button can have the same label as the field.
  fireEvent.changeText(
    elements.find(({ type }) => type === 'TextInput'),
    text
  );
  await advanceTime();
}

/** Sends the app to the background, or brings it back. */
export async function changeAppState(appState: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(appState)));
  await advanceTime();
}
