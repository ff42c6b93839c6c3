import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../src/App';
import {createTestServices} from '../support/createTestServices';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** Runs `triggerUpdate`, then advances Jest's fake timers. */
export async function advanceTime(durationMs = 500, triggerUpdate = () => {}) {
  await act(async () => {
    triggerUpdate();
  });
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export const pressControl = testID =>
  advanceTime(500, () => fireEvent.press(screen.getByTestId(testID)));

export async function renderApp(testServices = createTestServices(), waitMs) {
  // The preset's zero-delay frames would render each animation once per millisecond.
  global.requestAnimationFrame = callback => setTimeout(callback, 200);
  global.cancelAnimationFrame = timer => clearTimeout(timer);
  render(<App services={testServices.services} />);
  await advanceTime(waitMs);
  return testServices;
}
