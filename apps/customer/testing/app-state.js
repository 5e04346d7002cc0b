// Takes the place of AppState, with a switch for tests.

const listeners = new Set();

const AppState = {
  currentState: 'active',
  addEventListener(type, listener) {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
export default AppState;

export function setAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}
