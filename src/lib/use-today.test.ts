import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useToday } from './use-today';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 23, 30) }));
afterEach(() => jest.useRealTimers());

it('updates at each midnight', () => {
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(25 * HOUR_MS));

  expect(result.current).toBe('2027-01-12');
});

it('updates when the app returns to the foreground', () => {
  const { result } = renderHook(useToday);
  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  jest.setSystemTime(new Date(2027, 0, 14, 8));
  act(() => onAppStateChange('active'));

  expect(result.current).toBe('2027-01-14');
});
