import type { EventLoop } from '../services/event-loop';

export const eventLoop: EventLoop = {
  // In React Native, a timer waits for a frame and is paused in the background, and `setImmediate`
  // is a microtask. An idle callback runs as soon as no other task is pending.
  yieldThread: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
};
