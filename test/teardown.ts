import { cleanupAsync } from '@testing-library/react-native/pure';

type StartTimer = (...args: never[]) => NodeJS.Timeout;

const startedTimers = new Set<NodeJS.Timeout>();

function trackTimers(startTimer: StartTimer): StartTimer {
  return (...args) => {
    const timer = startTimer(...args);
    startedTimers.add(timer);
    return timer;
  };
}

Object.assign(globalThis, {
  setTimeout: trackTimers(setTimeout),
  setInterval: trackTimers(setInterval),
});

// Registered before Testing Library's own hook, which yields to the event loop before it unmounts:
// a list's or a tab's timer would fire in that gap, outside act().
afterEach(async () => {
  await cleanupAsync();
  // The timeout of an unanswered request must reach neither the next test nor Jest's exit.
  for (const timer of startedTimers) timer.close();
  startedTimers.clear();
});
