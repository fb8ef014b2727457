/** The columns are documented in mms/mms-schema.ts. */
export const MMS_MIGRATION: string[] = [
  `CREATE TABLE mmsNotifications (
    downloadUrl TEXT PRIMARY KEY,
    transactionId TEXT NOT NULL,
    subId INTEGER,
    expiresAtMs INTEGER NOT NULL,
    response TEXT,
    isResponseSent INTEGER NOT NULL DEFAULT 0
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE deliveryReports (
    messageId INTEGER NOT NULL REFERENCES sends (messageId) ON DELETE CASCADE,
    senderKey TEXT NOT NULL,
    isDelivered INTEGER NOT NULL,
    PRIMARY KEY (messageId, senderKey)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE recipientCounts (
    subId INTEGER NOT NULL,
    senderKey TEXT NOT NULL,
    messageCount INTEGER NOT NULL,
    isSoleRecipient INTEGER NOT NULL,
    isSelfAddressed INTEGER NOT NULL,
    PRIMARY KEY (subId, senderKey)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE rejectedOwnNumbers (senderKey TEXT PRIMARY KEY) STRICT, WITHOUT ROWID`,
];
