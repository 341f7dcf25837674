import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform, TextInput } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import {
  getButton,
  pressButton,
  renderSession,
  saveRebuy,
  setSwitch,
  waitUntilIdle,
} from '../renderApp';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function pressHardwareBack() {
  const [, listener] = addBackListener.mock.lastCall!;
  act(() => void listener({ type: 'hardwareBackPress', timeStamp: 0 }));
  await waitUntilIdle();
}

describe('hardware back', () => {
  it('closes a sheet and stays on the session', async () => {
    await renderSession();
    await pressButton('Rebuy Ana');
    await pressHardwareBack();
    expect(getButton('Add player')).toBeOnTheScreen();
  });

  it('closes a dialog and stays on its sheet', async () => {
    await renderSession();
    await pressButton('Session menu');
    await pressButton('Delete session');
    await pressHardwareBack();
    expect(getButton('Edit session')).toBeOnTheScreen();
  });
});

it('shows toasts in a non-modal window overlay on iOS only', async () => {
  await renderSession();
  await saveRebuy('Ana', '50');
  const modalFlags = screen
    .UNSAFE_queryAllByType(FullWindowOverlay)
    .map(({ props }) => props.unstable_accessibilityContainerViewIsModal);
  expect(modalFlags).toEqual(Platform.OS === 'ios' ? [false] : []);
});

it('selects the pre-filled amount on focus', async () => {
  await renderSession();
  await pressButton('Rebuy Ana');
  fireEvent(screen.getByLabelText('Amount'), 'focus');
  expect(TextInput.prototype.setSelection).toHaveBeenCalledWith(0, 5);
});

it.each([
  ['50', 'Ana rebought for $50.00. Total pot $150.00'],
  ['abc', 'Enter an amount like 20 or 12.50'],
])('after submitting %j, announces %j', async (amountText, expectedAnnouncement) => {
  await renderSession();
  await saveRebuy('Ana', amountText);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedAnnouncement);
});

describe('haptics', () => {
  it('plays after a save', async () => {
    const { dependencies } = await renderSession();
    await saveRebuy('Ana', '50');
    expect(jest.mocked(dependencies.playHaptic).mock.calls).toEqual([['saveSucceeded']]);
  });

  it('does not play once switched off in Settings', async () => {
    const { dependencies } = await renderSession();
    await pressButton('Back');
    await pressButton('Settings');
    await setSwitch('Haptics', false);
    await pressButton('Back');
    await pressButton(/^Friday/);
    await saveRebuy('Ana', '50');
    expect(dependencies.playHaptic).not.toHaveBeenCalled();
  });

  it('does not fail a save when it rejects', async () => {
    const { dependencies } = await renderSession();
    jest.mocked(dependencies.playHaptic).mockRejectedValue(new Error('Haptics unavailable'));
    await saveRebuy('Ana', '50');
    expect(screen.getByLabelText('Total pot $150.00')).toBeOnTheScreen();
  });
});
