import { act } from '@testing-library/react-native';
import { enterText } from './renderApp';

const COUNT_UP_DURATION_MS = 3000;

export async function enterEstimate({ ordersPerWeek = '3', averageOrder = '30', years = '2' } = {}) {
  await enterText('Orders a week', ordersPerWeek);
  await enterText('Average order', averageOrder);
  await enterText('Years ordering', years);
}

export function advanceCountUp(durationMs = COUNT_UP_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
