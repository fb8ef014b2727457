import { findMainCurrency } from '../../database/spending/ledger';
import type { Currency } from '../../domain/spending/parsed-transaction';
import type { Services } from '../../services/services';

/** The currency that the user pays in most, or else that of the SIM's country. */
export async function getMainCurrency({
  database,
  telephony,
}: Pick<Services, 'database' | 'telephony'>): Promise<Currency> {
  return (
    (await findMainCurrency(database)) ?? (telephony.getCountryCode(null) === 'IN' ? 'INR' : 'USD')
  );
}
