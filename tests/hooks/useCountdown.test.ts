import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from '@/hooks/useCountdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('includes the time during which timers were suspended', () => {
  const { result } = renderHook(() => useCountdown(60));

  jest.setSystemTime(Date.now() + 44_000);
  act(() => jest.advanceTimersByTime(1_000));

  expect(result.current.remainingSeconds).toBe(15);
});

it('counts down again after a restart at zero', () => {
  const { result } = renderHook(() => useCountdown(60));
  act(() => jest.advanceTimersByTime(90_000));

  act(() => result.current.restartCountdown());
  act(() => jest.advanceTimersByTime(2_000));

  expect(result.current.remainingSeconds).toBe(58);
});
