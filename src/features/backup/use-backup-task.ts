import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { getBackupFailure, type BackupFailure } from '../../domain/backup/backup-error';
import { SECOND_MS } from '../../domain/time/durations';
import type { BackupStep, BackupTask } from '../../use-cases/backup/backup-task';

type Operation<Result> = (task: BackupTask) => Promise<Result>;

export type TaskProgress = { step: BackupStep; fraction: number };

export type TaskRunner<Result> = {
  /** True before the first operation, and after a reset or a cancellation. */
  isIdle: boolean;
  /** Null unless an operation is running. */
  progress: TaskProgress | null;
  result: Result | undefined;
  /** Null unless the operation was rejected for a reason other than its cancellation. */
  failure: BackupFailure | null;
  startTask(operation: Operation<Result>): void;
  retryTask(): void;
  cancelTask(): void;
  resetTask(): void;
};

const INITIAL_PROGRESS: TaskProgress = { step: 'preparing', fraction: 0 };

/** Runs one long operation at a time, and cancels it when the screen unmounts. */
export function useBackupTask<Result>(): TaskRunner<Result> {
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const mutation = useMutation({
    // An operation can hold a password, so it must not stay in the cache.
    gcTime: SECOND_MS,
    mutationFn: (operation: Operation<Result>) => {
      controllerRef.current = new AbortController();
      setProgress(INITIAL_PROGRESS);
      return operation({
        signal: controllerRef.current.signal,
        onProgress: (step, fraction) => setProgress({ step, fraction }),
      });
    },
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  const failure = mutation.isError ? getBackupFailure(mutation.error) : null;
  return {
    isIdle: mutation.isIdle || failure === 'cancelled',
    progress: mutation.isPending ? progress : null,
    result: mutation.data,
    failure: failure === 'cancelled' ? null : failure,
    startTask: mutation.mutate,
    retryTask: () => mutation.variables && mutation.mutate(mutation.variables),
    cancelTask: () => controllerRef.current?.abort(),
    resetTask: mutation.reset,
  };
}
