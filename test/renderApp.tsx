import { addEventListener } from '@react-native-community/netinfo';
import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { Role, User } from '@/api/schema';
import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootRoutes } from '@/navigation/types';
import { saveSession } from '@/stores/session';
import { createFakeServer, type FakeServer } from '@dev/fake-server/createFakeServer';
import { getUser } from '@dev/fake-server/fixtures';
import type { FakeResponses } from '@dev/fake-server/types';

import { createTestServices, type TestServices } from './createTestServices';

type Route = { [Name in keyof RootRoutes]: [Name, RootRoutes[Name]?] }[keyof RootRoutes];

interface RenderOptions {
  /** The signed-in user, or null for none. */
  user?: Role | User | null;
  route?: Route;
  responses?: FakeResponses;
  /** Arranges the fakes before the app starts. */
  prepare?: (services: TestServices) => unknown;
}

export interface RenderedApp {
  server: FakeServer;
  services: TestServices;
}

/** Starts the whole app on the fake server, and opens `route`. */
export async function renderApp({
  user = 'guest',
  route,
  responses,
  prepare,
}: RenderOptions = {}): Promise<RenderedApp> {
  const account = typeof user === 'string' ? getUser(user) : user;
  const server = createFakeServer({ ...(account && { 'GET /me': account }), ...responses });
  const services = createTestServices(server);
  await saveSession(services.secureStore, account && { token: account.id, user: account });
  await prepare?.(services);
  await startApp(services, route);
  return { server, services };
}

/** Closes the app and starts it again on what it has stored. */
export async function restartApp(services: TestServices, route?: Route): Promise<void> {
  screen.unmount();
  await startApp(services, route);
}

async function startApp(services: TestServices, route: Route | undefined): Promise<void> {
  render(<App services={services} />);
  await act(async () => {});
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), { interval: 5 });
  if (route)
    await act(async () => navigationRef.dispatch(CommonActions.navigate(route[0], route[1])));
}

/** Waits for the control with the given accessible name, and taps it. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

/** Waits for the field with the given label, and replaces its text. */
export async function typeText(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Reports through NetInfo that the phone has, or has lost, its network. */
export async function setNetworkConnected(isConnected: boolean): Promise<void> {
  const [listener] = jest.mocked(addEventListener).mock.lastCall!;
  await act(async () => listener({ isConnected } as never));
}

/** Moves the app to the background or the foreground. */
export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls.filter(
    (_call, index) => results[index]?.value.remove.mock.calls.length === 0,
  );
  await act(async () => listeners.forEach(([, listener]) => listener(status)));
}
