export type EventLoop = {
  /** Lets the JavaScript thread handle pending touches, renders and results of native calls. */
  yieldThread(): Promise<void>;
};
