import type { Schedule } from '../../domain/scheduling/schedule';
import { sendScheduleNow } from '../../use-cases/scheduling/send-schedule-now';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { useSimGuard, type SimGuard } from '../sims/use-sim-guard';

/** Without `editedBody` it sends the stored body, which may be newer than the rendered one. */
export function useSendNow({ id, subId }: Schedule, editedBody?: string): SimGuard {
  const services = useServices();
  const { mutate: sendSchedule } = useAction((replacementSubId: number | null) =>
    sendScheduleNow(services, id, { body: editedBody, subId: replacementSubId ?? subId }),
  );
  return useSimGuard(subId, sendSchedule);
}
