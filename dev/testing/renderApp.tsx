import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../app/App';
import { navigationRef } from '../../app/navigationRef';
import { openDatabase, type Database } from '../../lib/database/database';
import { LEDGER_DATABASE_NAME } from '../../lib/database/databaseName';
import { createTestServices } from './services';
import { resetStores } from './zustand';

/**
 * Returns fake device services and a second connection to the app's ledger file, with which a
 * test adds records before `renderApp` and inspects them afterwards.
 */
export async function createTestDevice(overrides?) {
  const services = createTestServices(overrides);
  const database: Database = await openDatabase(
    await services.databases.open(LEDGER_DATABASE_NAME),
  );
  return { services, database };
}

/** Starts the whole app. A second call with the same services is a restart. */
export async function renderApp(services) {
  if (mountedApp) mountedApp.unmount();
  resetStores();
  const hideSplashScreen = jest.spyOn(services.splashScreen, 'hide');
  hideSplashScreen.mockClear();
  mountedApp = render(<App services={services} />);
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
}

let mountedApp: ReturnType<typeof render> | null = null;

afterEach(() => {
  mountedApp = null;
});

export async function openRoute(route: string, parameters?: object) {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => navigationRef.navigate(route, parameters));
}

const CONTROL_ROLES = /^(button|tab|radio|switch|checkbox|link)$/;

/** Waits for the one visible control with this accessible name. */
export function findControl(name: string | RegExp) {
  return screen.findByRole(CONTROL_ROLES, { name });
}

export async function pressControl(name: string | RegExp) {
  const control = await findControl(name);
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function longPressControl(name: string | RegExp) {
  const control = await findControl(name);
  await act(async () => {
    fireEvent(control, 'longPress');
  });
}

export async function fillField(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(input, text);
  });
}
