import { act, render, screen } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'jotai';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { pressButton, pressRole, spyOnBackHandler } from '../../test/screen-steps';
import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { ChoiceDialog } from './choice-dialog';
import { OverflowMenu } from './overflow-menu';
import { OverlayHost } from './overlay-host';
import { Text } from './text';
import { LIGHT_THEME } from './theme';
import { ToastHost, useToast } from './toast';
import { UiProvider } from './ui-provider';

jest.useFakeTimers();

function renderWithHosts(element) {
  return render(
    <StoreProvider>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <UiProvider theme={LIGHT_THEME} direction="ltr">
          <OverlayHost>{element}</OverlayHost>
          <ToastHost />
        </UiProvider>
      </SafeAreaInsetsContext>
    </StoreProvider>,
  );
}

function ArchiveButton({ action }) {
  const showToast = useToast();
  return <Button label="Archive" onPress={() => showToast('Archived', action)} />;
}

test('Back dismisses a sheet', async () => {
  const pressBack = spyOnBackHandler();
  const onDismiss = jest.fn();
  await renderWithHosts(<BottomSheet title="Sheet" onDismiss={onDismiss} />);

  await pressBack();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a sheet hides the screen behind it from TalkBack', async () => {
  await renderWithHosts(
    <>
      <Text>Inbox</Text>
      <BottomSheet title="Sheet" onDismiss={jest.fn()} />
    </>,
  );

  expect(screen.queryByText('Inbox')).not.toBeOnTheScreen();
  expect(screen.getByText('Sheet')).toBeOnTheScreen();
});

test('a choice dialog reports the pressed option', async () => {
  const onSelect = jest.fn();
  const options = [
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
  ];
  await renderWithHosts(
    <ChoiceDialog
      title="Theme"
      options={options}
      value="light"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
  );

  await pressRole('radio', 'Dark');

  expect(onSelect).toHaveBeenCalledWith('dark');
});

test('a menu closes when an item is selected', async () => {
  await renderWithHosts(<OverflowMenu items={[{ label: 'Settings', onPress: jest.fn() }]} />);
  await pressButton('More options');

  await pressRole('menuitem', 'Settings');

  expect(screen.queryByRole('menuitem')).not.toBeOnTheScreen();
});

test('a toast disappears after its timeout', async () => {
  await renderWithHosts(<ArchiveButton />);
  await pressButton('Archive');
  const toast = screen.getByText('Archived');

  await act(() => jest.advanceTimersByTime(4000));

  expect(toast).not.toBeOnTheScreen();
});

test('a toast runs its action', async () => {
  const onPress = jest.fn();
  await renderWithHosts(<ArchiveButton action={{ label: 'Undo', onPress }} />);
  await pressButton('Archive');

  await pressButton('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
});
