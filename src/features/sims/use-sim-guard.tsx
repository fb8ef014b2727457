import { useState, type ReactNode } from 'react';

import { mayBeRemoved } from '../../domain/sims/select-sim';
import { SimDialog } from './sim-dialog';
import { useSimSelection } from './use-sim-selection';

export type SimGuard = {
  requestSend(): void;
  /** The caller must render it. */
  simDialog: ReactNode;
};

/** Asks for another SIM when `subId` may have been removed. Otherwise `replacementSubId` is null. */
export function useSimGuard(
  subId: number | null,
  onSend: (replacementSubId: number | null) => void,
): SimGuard {
  const selection = useSimSelection(subId, null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return {
    requestSend: () => (mayBeRemoved(selection) ? setIsDialogOpen(true) : onSend(null)),
    simDialog: isDialogOpen && (
      <SimDialog selection={selection} onSelect={onSend} onDismiss={() => setIsDialogOpen(false)} />
    ),
  };
}
