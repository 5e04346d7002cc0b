import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import {
  Button,
  DateTimeField,
  Field,
  FormField,
  Segments,
  showToast,
  Stepper,
  SwitchRow,
  ToastHost,
} from './index.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a busy button keeps its name and ignores presses', async () => {
  const onPress = jest.fn();
  render(<Button label="Pay" busy onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Pay', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test('segments mark the chosen option and report a new one', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'now', label: 'Now' },
    { value: 'later', label: 'Scheduled' },
  ];
  render(<Segments label="When" options={options} value="now" onChange={onChange} />);
  expect(screen.getByRole('radio', { name: 'Now' })).toBeChecked();
  await userEvent.press(screen.getByRole('radio', { name: 'Scheduled' }));
  expect(onChange).toHaveBeenCalledWith('later');
});

test('a switch row reports the opposite of its value', async () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Optimise route" value onChange={onChange} />);
  await userEvent.press(screen.getByRole('switch', { name: 'Optimise route', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('a stepper stops at its limit', async () => {
  const onChange = jest.fn();
  render(<Stepper label="Drop-offs" value={24} min={1} max={24} onChange={onChange} />);
  await userEvent.press(screen.getByRole('button', { name: 'Increase drop-offs' }));
  await userEvent.press(screen.getByRole('button', { name: 'Decrease drop-offs' }));
  expect(onChange.mock.calls).toEqual([[23]]);
});

test('a secure field hides its text until asked', async () => {
  render(<Field label="Password" secure />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a form field shows its error in place of its hint, and keeps what was typed', async () => {
  function Form() {
    const { control, setError } = useForm({ defaultValues: { email: '' } });
    return (
      <>
        <FormField control={control} name="email" label="Email" hint="For receipts" />
        <Button label="Save" onPress={() => setError('email', { message: 'Already in use' })} />
      </>
    );
  }
  render(<Form />);
  fireEvent.changeText(screen.getByLabelText('Email'), 'mei@example.com');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(screen.getByRole('alert')).toHaveTextContent('Already in use');
  expect(screen.queryByText('For receipts')).toBeNull();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('mei@example.com');
});

test('a date and time field shows Singapore time', () => {
  const time = Date.UTC(2030, 0, 6, 18, 30);
  render(<DateTimeField label="Pickup" value={time} min={time} max={time} onChange={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Pickup, Mon 7 Jan, 2:30 am' })).toBeOnTheScreen();
});

test("a toast's action runs and closes the toast", async () => {
  const onPress = jest.fn();
  render(<ToastHost />);
  act(() => showToast({ message: 'Stop removed', action: { label: 'Undo', onPress } }));
  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Stop removed')).toBeNull();
});
