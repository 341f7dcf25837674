import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import { createSessionFixture, type SessionFixture, type SessionFixtureOptions } from './fixtures';
import { createFakeRepository, createTestDependencies } from './repositories';
import { App } from '../src/App';
import { dismissToast } from '../src/components/toast';
import { DOUBLE_TAP_TIMEOUT_MS } from '../src/components/TouchBlocker';
import type { AppDependencies } from '../src/store/dependencies';

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes pending writes, then the sheet animation and the double-tap timeout. */
export async function waitUntilIdle() {
  await advanceTime(0);
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
}

export async function renderApp(
  repository = createFakeRepository().repository,
  overrides: Partial<AppDependencies> = {},
) {
  const dependencies = { ...createTestDependencies(repository), ...overrides };
  // The toast library keeps its state in a module, which outlives a test.
  dismissToast();
  render(<App dependencies={dependencies} />);
  await waitUntilIdle();
  return dependencies;
}

/** Stores a session, runs setUpSession on it, renders the app and opens that session. */
export async function renderSession({
  setUpSession,
  ...options
}: SessionFixtureOptions & { setUpSession?: (fixture: SessionFixture) => Promise<unknown> } = {}) {
  const { repository, faults } = createFakeRepository();
  const fixture = await createSessionFixture(repository, options);
  await setUpSession?.(fixture);
  const dependencies = await renderApp(repository);
  await pressButton(/^Friday,/);
  return { fixture, faults, dependencies };
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function getToast() {
  return within(screen.getByTestId('toast'));
}

export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitUntilIdle();
}

export async function pressButton(name: string | RegExp) {
  await pressByRole('button', name);
}

export async function pressToastAction(name: string) {
  fireEvent.press(getToast().getByRole('button', { name }));
  await waitUntilIdle();
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function setSwitch(label: string, value: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await waitUntilIdle();
}

export async function addPlayer(name: string, buyInText: string) {
  await pressButton('Add player');
  typeText('Name', name);
  typeText('Starting buy-in', buyInText);
  await pressButton('Add to game');
}

export async function saveRebuy(name: string, amountText: string) {
  await pressButton(`Rebuy ${name}`);
  typeText('Amount', amountText);
  await pressButton('Save rebuy');
}

/** Opens End night and types a final count for each player name. */
export async function typeFinalStacks(textByName: Record<string, string>) {
  await pressButton('End night');
  for (const [name, text] of Object.entries(textByName)) typeText(`Final count for ${name}`, text);
}

/** Returns the accessibility labels that match pattern, in screen order. */
export function listLabels(pattern: RegExp) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}
