import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import { parseAddress } from '../../domain/addresses/parse-address';
import { containsAllTerms, toSearchTerms, toSearchText } from '../../domain/search/to-search-text';
import type { Participant } from '../../domain/threads/thread';
import type { Services } from '../../services/services';
import { DEVICE_QUERY_KEY } from '../data/refetch-on-changes';
import { useServices } from '../data/services-context';
import { useDeviceAccess } from '../data/use-device-access';

type ContactOption = Participant & { searchText: string };

/** Lists the contacts' numbers that match `query`, by name. */
export function useContactOptions(query: string): UseQueryResult<Participant[]> {
  const services = useServices();
  const terms = toSearchTerms(query.replace(/[()-]/g, ' '));
  return useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'contacts', useDeviceAccess().permissions.contacts],
    queryFn: () => listContactOptions(services),
    select: (options) => options.filter(({ searchText }) => containsAllTerms(searchText, terms)),
  });
}

async function listContactOptions({ contacts, telephony }: Services): Promise<ContactOption[]> {
  const countryCode = telephony.getCountryCode(null);
  const options = (await contacts.listContactNumbers()).map(({ address, ...contact }) => {
    const { senderKey } = parseAddress(address, countryCode);
    return {
      senderKey,
      contact,
      searchText: toSearchText(`${contact.name} ${senderKey} ${address}`),
    };
  });
  return uniqBy(options, ({ senderKey }) => senderKey).sort((first, second) =>
    first.searchText < second.searchText ? -1 : 1,
  );
}
