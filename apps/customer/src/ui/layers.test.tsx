import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createContext, use, useLayoutEffect, useState } from 'react';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { layOut, setKeyboard, timesLifted } from '../../testing/keyboard.js';
import { Dialog, Field, LayerHost, Screen, Sheet, showToast, Text, ToastHost } from './index.ts';

const nothing = () => undefined;
const show = (element) => render(element, { wrapper: LayerHost });
const sheet = { visible: true, title: 'Share', onClose: nothing };
const dialog = { visible: true, title: 'Sure?', confirmLabel: 'Yes', onCancel: nothing };

function goBack() {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent(screen.getByRole('heading'), 'accessibilityEscape');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a dialog opens over a sheet and closes with it, and no Modal is presented', () => {
  const page = (hasSheet, hasDialog) => (
    <>
      <Text>The page</Text>
      <Sheet {...sheet} visible={hasSheet}>
        <Dialog {...dialog} visible={hasDialog} />
      </Sheet>
    </>
  );
  const inReach = () => ['The page', 'Share', 'Sure?'].filter((text) => screen.queryByText(text));

  show(page(true, false));
  expect(inReach()).toEqual(['Share']);
  screen.rerender(page(true, true));
  expect(inReach()).toEqual(['Sure?']);
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  screen.rerender(page(false, true));
  expect(inReach()).toEqual(['The page']);
});

test('Back dismisses only the top dialog, and not while its action runs', () => {
  const [onClose, onCancel] = [jest.fn(), jest.fn()];
  const page = (busy) => (
    <Sheet {...sheet} onClose={onClose}>
      <Dialog {...dialog} busy={busy} onCancel={onCancel} />
    </Sheet>
  );
  show(page(true));
  goBack();
  expect(onCancel).not.toHaveBeenCalled();
  screen.rerender(page(false));
  goBack();
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet follows the contexts of the screen that opened it', () => {
  const Draft = createContext('none');
  const Reader = () => <Text>{use(Draft)}</Text>;
  const content = (
    <Sheet {...sheet}>
      <Reader />
    </Sheet>
  );
  show(<Draft value="first">{content}</Draft>);
  expect(screen.getByText('first')).toBeOnTheScreen();
  screen.rerender(<Draft value="second">{content}</Draft>);
  expect(screen.getByText('second')).toBeOnTheScreen();
});

test('a field in a sheet is never handed back its old text', () => {
  const handed = [];
  function Page() {
    const [code, setCode] = useState('');
    useLayoutEffect(() => void (code && handed.push(screen.getByLabelText('Code').props.value)));
    return (
      <Sheet {...sheet}>
        <Field label="Code" value={code} onChangeText={(text) => setCode(text.toUpperCase())} />
      </Sheet>
    );
  }
  show(<Page />);
  fireEvent.changeText(screen.getByLabelText('Code'), 'k7');
  expect(handed).toEqual(['k7']);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('K7');
});

test('a toast shows once while a sheet is open, and then goes by itself', () => {
  show(
    <>
      <ToastHost />
      <Sheet {...sheet} />
    </>,
  );
  act(() => showToast({ message: 'Copied' }));
  expect(screen.getAllByText('Copied', { includeHiddenElements: true })).toHaveLength(1);
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  act(() => jest.runOnlyPendingTimers());
  expect(screen.queryByText('Copied')).toBeNull();
});

test('a form that is reached with the keyboard open stays above it', async () => {
  await setKeyboard(true);
  show(
    <Screen>
      <Field label="Code" />
    </Screen>,
  );
  await layOut();
  // Only iOS announces the keyboard again when the focus moves.
  if (Platform.OS === 'ios') await setKeyboard(true);
  expect(timesLifted(screen.getByLabelText('Code'))).toBe(1);
  await setKeyboard(false);
  expect(timesLifted(screen.getByLabelText('Code'))).toBe(0);
});
