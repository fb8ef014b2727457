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
  `CREATE TABLE transactionCorrections (
    messageId INTEGER PRIMARY KEY REFERENCES messages (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    amountMinor INTEGER NOT NULL,
    currency TEXT NOT NULL,
    merchantName TEXT,
    category TEXT,
    isExcluded INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE merchantRules (
    merchantKey TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    category TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE bills (
    messageId INTEGER PRIMARY KEY REFERENCES messages (id) ON DELETE CASCADE,
    state TEXT NOT NULL,
    kind TEXT NOT NULL,
    amountMinor INTEGER NOT NULL,
    currency TEXT NOT NULL,
    dueDate TEXT,
    accountSuffix TEXT
  ) STRICT`,
  `CREATE TABLE parcels (
    messageId INTEGER PRIMARY KEY REFERENCES messages (id) ON DELETE CASCADE,
    state TEXT NOT NULL,
    trackingId TEXT
  ) STRICT`,
  `CREATE TABLE trackerMarks (
    trackerKey TEXT NOT NULL,
    mark TEXT NOT NULL,
    PRIMARY KEY (trackerKey, mark)
  ) STRICT, WITHOUT ROWID`,
];
