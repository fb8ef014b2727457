import { useAction } from './use-action';

type AsyncAction = () => Promise<unknown>;

/** Returns a stable `runAction`, for callers that have many actions and need no pending state. */
export function useActionRunner(): (action: AsyncAction) => void {
  return useAction((action: AsyncAction) => action()).mutate;
}
