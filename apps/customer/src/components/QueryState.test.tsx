import { Refusal } from '@hantar/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { noteServerAnswers } from '../services/server/connection.ts';
import { QueryState } from './QueryState.tsx';

const fault = new Refusal('fault', 'The server failed.');

function show({ data, error = null, online = true }) {
  const refetch = jest.fn();
  noteServerAnswers(online);
  render(
    <QueryState query={{ data, error, refetch }} empty={<Text>Nothing yet</Text>}>
      {() => <Text>Content</Text>}
    </QueryState>,
  );
  return refetch;
}

test.each([
  ['an empty list', { data: [] }, 'Nothing yet'],
  ['an empty page', { data: { items: [] } }, 'Nothing yet'],
  ['offline with nothing cached', { online: false }, 'No connection'],
  ['a deleted record', { data: {}, error: new Refusal('not_found', 'It is gone.') }, 'It is gone.'],
])('%s says so in place of the content', (_, state, text) => {
  show(state);
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText('Content')).toBeNull();
});

test('a failed load offers a retry', () => {
  const refetch = show({ error: fault });
  fireEvent.press(screen.getByText('Try again'));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a failed refresh keeps the content and says why', () => {
  show({ data: [1], error: fault });
  expect(screen.getByText('Content')).toBeOnTheScreen();
  expect(screen.getByText('The server failed.')).toBeOnTheScreen();
});
