import { AppState } from 'react-native';
import { createAppStateService } from '../../../src/app/adapters/createAppStateService.js';
import { createEmitter } from '../../fakes/createEmitter.js';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

function setUpListener() {
  const emitters = { change: createEmitter() };
  AppState.addEventListener.mockImplementation((eventName, handler) => ({
    remove: emitters[eventName].addListener(handler),
  }));
  const listener = jest.fn();
  const removeListener = createAppStateService().addForegroundListener(listener);
  return { listener, removeListener, changeState: emitters.change.emitEvent };
}

test('calls the listener when the app becomes active', () => {
  const { listener, changeState } = setUpListener();

  changeState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each(['background', 'inactive'])('ignores the %s state', (state) => {
  const { listener, changeState } = setUpListener();

  changeState(state);

  expect(listener).not.toHaveBeenCalled();
});

test('does not call a removed listener', () => {
  const { listener, removeListener, changeState } = setUpListener();

  removeListener();
  changeState('active');

  expect(listener).not.toHaveBeenCalled();
});
