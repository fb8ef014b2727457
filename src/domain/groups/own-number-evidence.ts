/** How often the incoming MMS of one SIM have listed a number as a recipient. */
export type RecipientCount = {
  subId: number;
  senderKey: string;
  messageCount: number;
  /** 1 when some message listed no other recipient. */
  isSoleRecipient: 0 | 1;
  /** 1 when it was also the sender of some message. */
  isSelfAddressed: 0 | 1;
};

/**
 * The strongest evidence about a number: it wrote a message ('author'), it only repeated the user's
 * messages ('echo'), or the user only wrote to it ('addressee').
 */
export type NumberActivity = 'author' | 'echo' | 'addressee' | 'none';

/**
 * Lists sets of numbers that should each contain the user's own, given the `counts` of one SIM. Every
 * incoming MMS lists the user, so no other number can be listed more often.
 */
export function listCandidateSets(counts: RecipientCount[]): RecipientCount[][] {
  const maxCount = Math.max(...counts.map(({ messageCount }) => messageCount));
  const mostListed = counts.filter(({ messageCount }) => messageCount === maxCount);
  // These include the numbers that the user had before the current one.
  const soleRecipients = counts.filter(({ isSoleRecipient }) => isSoleRecipient === 1);
  return [mostListed, ...soleRecipients.map((count) => [count])];
}

/** Selects the user's number from one set, or null when unsure: an error drops a group member. */
export function selectOwnNumber(
  candidates: (RecipientCount & { activity: NumberActivity })[],
  sim: { reportsNumber: boolean },
): string | null {
  // An echo makes the user an 'author' until its original is imported, which misleads elimination.
  const requiresEcho =
    sim.reportsNumber || candidates.some(({ isSelfAddressed }) => isSelfAddressed === 1);
  const rankedActivities: NumberActivity[] = requiresEcho
    ? ['echo']
    : ['echo', 'none', 'addressee'];
  const bestCandidates = rankedActivities
    .map((activity) => candidates.filter((candidate) => candidate.activity === activity))
    .find((matches) => matches.length > 0);
  return bestCandidates?.length === 1 ? (bestCandidates[0]?.senderKey ?? null) : null;
}
