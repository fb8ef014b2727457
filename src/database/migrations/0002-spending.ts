/** The columns are documented in spending/spending-schema.ts. */
export const SPENDING_MIGRATION: string[] = [
  `CREATE TABLE transactions (
    messageId INTEGER PRIMARY KEY REFERENCES messages (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    amountMinor INTEGER NOT NULL,
    currency TEXT NOT NULL,
    merchant TEXT,
    accountSuffix TEXT,
    accountKind TEXT,
    counterpartySuffix TEXT,
    balanceMinor INTEGER,
    referenceNumber TEXT,
    purpose TEXT
  ) STRICT`,
];
