import { z } from 'zod/mini';

import { CURRENCIES } from '../spending/parsed-transaction';

/** The preferences that a backup carries to another phone. */
export const portableSettingsSchema = z.object({
  theme: z.enum(['light', 'dark', 'system']),
  /** Null follows the phone. */
  language: z.nullable(z.string()),
  isPopupEnabled: z.boolean(),
  /** False sends a message for several recipients as separate texts. */
  isGroupMmsPreferred: z.boolean(),
  /** The `senderKey` of each of the user's own numbers. */
  ownSenderKeys: z.array(z.string()),
  monthlyBudgetsMinor: z.partialRecord(z.enum(CURRENCIES), z.int()),
});

export type Settings = z.infer<typeof portableSettingsSchema> & {
  isOnboardingComplete: boolean;
  isContactsPromptDismissed: boolean;
  /** Null follows Android's default SIM for SMS. */
  defaultSubId: number | null;
  /** The `ANALYZER_VERSION` that every stored message is known to have. */
  completedAnalyzerVersion: number;
};

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  language: null,
  isPopupEnabled: false,
  isGroupMmsPreferred: true,
  ownSenderKeys: [],
  monthlyBudgetsMinor: {},
  isOnboardingComplete: false,
  isContactsPromptDismissed: false,
  defaultSubId: null,
  completedAnalyzerVersion: 0,
};
