const MAX_BATCH_COST = 200;

/** Android stores an MMS in several calls of its own, and SMS in bulk at a cost of 1 each. */
const MMS_COST = 20;

/** A batch is one transaction, so its cost bounds how long a send or a screen waits for a restore. */
export function splitIntoBatches<Message extends { isMms: boolean }>(
  messages: Message[],
): Message[][] {
  const batches: Message[][] = [];
  let batchCost = MAX_BATCH_COST;
  for (const message of messages) {
    if (batchCost >= MAX_BATCH_COST) {
      batches.push([]);
      batchCost = 0;
    }
    batches.at(-1)?.push(message);
    batchCost += message.isMms ? MMS_COST : 1;
  }
  return batches;
}
