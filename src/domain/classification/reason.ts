/** Evidence for a message's category. Each has a user-facing sentence in the `reasons` strings. */
export type Reason = 'blockedPhrase' | 'knownSender';
