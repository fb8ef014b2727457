import { useState, type ReactNode } from 'react';

import type { Schedule } from '../../domain/scheduling/schedule';
import { sendScheduleNow } from '../../use-cases/scheduling/send-schedule-now';
import { SimDialog } from '../composer/sim-dialog';
import { useSimSelection } from '../composer/use-sim-selection';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';

type SendNowFlow = {
  /** Asks for another SIM first when the schedule's SIM has been removed. */
  sendNow(): void;
  simDialog: ReactNode;
};

/**
 * Without `editedBody` it sends the stored body, which may be newer than the rendered one. The caller
 * renders `simDialog`.
 */
export function useSendNow({ id, subId }: Schedule, editedBody?: string): SendNowFlow {
  const services = useServices();
  const simSelection = useSimSelection(subId, null);
  const [isChoosingSim, setIsChoosingSim] = useState(false);
  const { mutate: sendFromSim } = useAction((chosenSubId: number | null) =>
    sendScheduleNow(services, id, { body: editedBody, subId: chosenSubId }),
  );
  return {
    sendNow: () => (simSelection.isMissing ? setIsChoosingSim(true) : sendFromSim(subId)),
    simDialog: isChoosingSim && (
      <SimDialog
        selection={simSelection}
        onSelect={sendFromSim}
        onDismiss={() => setIsChoosingSim(false)}
      />
    ),
  };
}
