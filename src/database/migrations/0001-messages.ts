/** The columns are documented in schema.ts. */
export const MESSAGES_MIGRATION: string[] = [
  `CREATE TABLE threads (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    participantsKey TEXT NOT NULL,
    kind TEXT NOT NULL,
    category TEXT NOT NULL,
    categorySource TEXT NOT NULL DEFAULT 'content',
    name TEXT,
    subId INTEGER,
    lastMessageId INTEGER,
    lastActivityAtMs INTEGER,
    unreadCount INTEGER NOT NULL DEFAULT 0,
    isPinned INTEGER NOT NULL DEFAULT 0,
    isStarred INTEGER NOT NULL DEFAULT 0,
    isMuted INTEGER NOT NULL DEFAULT 0,
    isArchived INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  `CREATE UNIQUE INDEX threadsByParticipants ON threads (participantsKey, category, kind)`,
  `CREATE INDEX threadsByActivity ON threads (isArchived, category, isPinned, lastActivityAtMs)`,
  `CREATE INDEX unreadThreads ON threads (isArchived, category, isPinned, lastActivityAtMs)
    WHERE unreadCount > 0`,
  `CREATE INDEX starredThreads ON threads (isArchived, category, isPinned, lastActivityAtMs)
    WHERE isStarred = 1`,
  `CREATE INDEX mutedThreads ON threads (participantsKey) WHERE isMuted = 1`,
  `CREATE INDEX groupThreads ON threads (kind) WHERE kind = 'group'`,
  `CREATE INDEX shortCodeThreads ON threads (kind) WHERE kind = 'shortCode'`,

  `CREATE TABLE messages (
    id INTEGER PRIMARY KEY,
    threadId INTEGER NOT NULL REFERENCES threads (id) ON DELETE CASCADE,
    systemId TEXT UNIQUE,
    senderKey TEXT,
    senderAddress TEXT,
    body TEXT NOT NULL,
    subject TEXT,
    dateMs INTEGER NOT NULL,
    status TEXT NOT NULL,
    subId INTEGER,
    isMms INTEGER NOT NULL,
    isRead INTEGER NOT NULL,
    isStarred INTEGER NOT NULL DEFAULT 0,
    isBlocked INTEGER NOT NULL DEFAULT 0,
    category TEXT,
    reasons TEXT NOT NULL DEFAULT '',
    oneTimeCode TEXT,
    analyzerVersion INTEGER
  ) STRICT`,
  `CREATE INDEX messagesByThread ON messages (threadId)`,
  `CREATE INDEX messagesByThreadCategory ON messages (threadId, category)`,
  `CREATE INDEX unreadMessages ON messages (threadId) WHERE isRead = 0`,
  `CREATE INDEX starredMessages ON messages (isStarred) WHERE isStarred = 1`,
  `CREATE INDEX markedMessages ON messages (analyzerVersion) WHERE analyzerVersion = 0`,
  `CREATE INDEX unsentMessages ON messages (status) WHERE status = 'queued' OR status = 'sending'`,
  `CREATE VIRTUAL TABLE messageSearch USING fts5 (
    text, content = '', contentless_delete = 1, tokenize = 'trigram case_sensitive 1'
  )`,
  `CREATE VIRTUAL TABLE messageTrigrams USING fts5vocab (messageSearch, instance)`,
  `CREATE TRIGGER countInsertedUnread AFTER INSERT ON messages WHEN new.isRead = 0 BEGIN
    UPDATE threads SET unreadCount = unreadCount + 1 WHERE id = new.threadId;
  END`,
  `CREATE TRIGGER countUpdatedUnread AFTER UPDATE OF isRead, threadId ON messages BEGIN
    UPDATE threads SET unreadCount = unreadCount - 1 WHERE id = old.threadId AND old.isRead = 0;
    UPDATE threads SET unreadCount = unreadCount + 1 WHERE id = new.threadId AND new.isRead = 0;
  END`,
  `CREATE TRIGGER cleanUpDeletedMessage AFTER DELETE ON messages BEGIN
    UPDATE threads SET unreadCount = unreadCount - 1 WHERE id = old.threadId AND old.isRead = 0;
    DELETE FROM messageSearch WHERE rowid = old.id;
  END`,

  `CREATE TABLE attachments (
    id INTEGER PRIMARY KEY,
    messageId INTEGER NOT NULL REFERENCES messages (id) ON DELETE CASCADE,
    uri TEXT NOT NULL,
    contentType TEXT NOT NULL,
    fileName TEXT,
    sizeBytes INTEGER NOT NULL
  ) STRICT`,
  `CREATE INDEX attachmentsByMessage ON attachments (messageId)`,

  `CREATE TABLE sends (
    messageId INTEGER PRIMARY KEY REFERENCES messages (id) ON DELETE CASCADE,
    startedAtMs INTEGER NOT NULL,
    sentPartIndexes TEXT NOT NULL DEFAULT '[]',
    failure TEXT,
    isFailureNotified INTEGER NOT NULL DEFAULT 0,
    mmsMessageId TEXT
  ) STRICT`,
  `CREATE INDEX unnotifiedFailures ON sends (isFailureNotified) WHERE failure IS NOT NULL`,
  `CREATE INDEX sendsByMmsMessageId ON sends (mmsMessageId) WHERE mmsMessageId IS NOT NULL`,

  `CREATE TABLE mmsDownloads (
    messageId INTEGER PRIMARY KEY REFERENCES messages (id) ON DELETE CASCADE,
    contentLocation TEXT NOT NULL,
    transactionId TEXT NOT NULL,
    expiresAtMs INTEGER NOT NULL,
    sizeBytes INTEGER NOT NULL,
    state TEXT NOT NULL DEFAULT 'deferred',
    startedAtMs INTEGER,
    failure TEXT
  ) STRICT`,

  `CREATE TABLE notifications (
    messageId INTEGER PRIMARY KEY REFERENCES messages (id) ON DELETE CASCADE,
    isPosted INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  `CREATE INDEX pendingNotifications ON notifications (isPosted) WHERE isPosted = 0`,
  `CREATE TRIGGER deleteReadNotification AFTER UPDATE OF isRead ON messages
    WHEN new.isRead = 1 BEGIN
    DELETE FROM notifications WHERE messageId = new.id;
  END`,

  `CREATE TABLE drafts (
    threadId INTEGER PRIMARY KEY REFERENCES threads (id) ON DELETE CASCADE,
    body TEXT NOT NULL,
    attachments TEXT NOT NULL,
    chosenSubId INTEGER,
    updatedAtMs INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE scheduledMessages (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    threadId INTEGER NOT NULL REFERENCES threads (id) ON DELETE CASCADE,
    body TEXT NOT NULL,
    attachments TEXT NOT NULL,
    subId INTEGER,
    sendAtMs INTEGER NOT NULL,
    createdAtMs INTEGER NOT NULL,
    state TEXT NOT NULL,
    messageId INTEGER REFERENCES messages (id) ON DELETE CASCADE
  ) STRICT`,
  `CREATE INDEX scheduledMessagesByState ON scheduledMessages (state, sendAtMs)`,
  `CREATE INDEX scheduledMessagesByThread ON scheduledMessages (threadId)`,
  `CREATE INDEX scheduledMessagesByMessage ON scheduledMessages (messageId)`,
  `CREATE TRIGGER updateScheduledState AFTER UPDATE OF status ON messages BEGIN
    UPDATE scheduledMessages
    SET state = CASE new.status
      WHEN 'queued' THEN 'sending' WHEN 'delivered' THEN 'sent' ELSE new.status END
    WHERE messageId = new.id;
  END`,

  `CREATE TABLE senderRules (
    senderKey TEXT NOT NULL,
    scope TEXT NOT NULL,
    category TEXT NOT NULL,
    isBlocked INTEGER NOT NULL,
    reportedAtMs INTEGER,
    PRIMARY KEY (senderKey, scope)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE blockedPhrases (phrase TEXT PRIMARY KEY) STRICT, WITHOUT ROWID`,

  `CREATE TABLE contacts (
    senderKey TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    label TEXT,
    photoUri TEXT
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE importedRanges (
    rangeKey TEXT PRIMARY KEY,
    checksum TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE processedEvents (id INTEGER PRIMARY KEY, eventId TEXT NOT NULL UNIQUE) STRICT`,
  `CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID`,
];
