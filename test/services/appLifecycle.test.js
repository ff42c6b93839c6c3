import {emitAppState} from '../support/libraryMocks/appState';
import {createAppLifecycle} from '@services/appLifecycle';

const {getState, subscribe} = createAppLifecycle();

test('reports each change until it is unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = subscribe(listener);
  ['inactive', 'background', 'background', 'active'].forEach(emitAppState);
  unsubscribe();
  emitAppState('background');

  expect(listener.mock.calls).toEqual([
    ['inactive'],
    ['background'],
    ['active'],
  ]);
  expect(getState()).toBe('background');
});

test('maps the iOS launch state "unknown" to inactive', () => {
  expect(getState()).toBe('active');
  emitAppState('unknown');
  expect(getState()).toBe('inactive');
});
