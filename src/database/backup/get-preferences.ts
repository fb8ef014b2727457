import type { Preferences } from '../../domain/backup/backup-format';
import { portableSettingsSchema } from '../../domain/settings/settings';
import { listBlockedPhrases } from '../blocked-phrases';
import { listRejectedOwnNumbers } from '../groups/own-number-evidence';
import type { Database } from '../schema';
import { listSenderRules } from '../sender-rules';
import { getSettings } from '../settings';
import { listMerchantRules } from '../spending/merchant-rules';

export async function getPreferences(database: Database): Promise<Preferences> {
  return {
    // Parsing drops the settings that belong to this phone.
    settings: portableSettingsSchema.parse(await getSettings(database)),
    senderRules: await listSenderRules(database),
    blockedPhrases: await listBlockedPhrases(database),
    rejectedOwnNumbers: await listRejectedOwnNumbers(database),
    merchantRules: await listMerchantRules(database),
    trackerMarks: await database.selectFrom('trackerMarks').selectAll().execute(),
  };
}
