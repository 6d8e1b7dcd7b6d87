import {cleanup} from '@testing-library/react-native';

// On iOS a modal waits for the last to fade, even the last test's. Import this before `app`,
// whose own hook drops the timer of that fade.
afterEach(() => {
  cleanup();
  jest.runOnlyPendingTimers();
});
