import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { SimSelection } from '../../domain/sims/select-sim';
import { resolveSim } from '../../use-cases/sending/resolve-sim';
import { useServices } from '../data/services-context';

const UNRESOLVED_SELECTION: SimSelection = {
  subId: null,
  isMissing: false,
  unverifiedChoice: null,
};

export function useSimSelection(
  chosenSubId: number | null,
  threadSubId: number | null,
): SimSelection {
  const services = useServices();
  const { data } = useQuery({
    queryKey: ['simSelection', chosenSubId, threadSubId],
    queryFn: () => resolveSim(services, { chosenSubId, threadSubId }),
    placeholderData: keepPreviousData,
  });
  return data ?? UNRESOLVED_SELECTION;
}
