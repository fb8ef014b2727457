import type { Services } from '../../services/services';

/**
 * Runs `operation` with services whose `database` is a transaction, or joins the current one.
 * Transactions run one at a time, so this also keeps changes to the system store and to its mirror
 * from interleaving.
 */
export function runInTransaction<Subset extends Pick<Services, 'database'>, Result>(
  services: Subset,
  operation: (transactionServices: Subset) => Promise<Result>,
): Promise<Result> {
  if (services.database.isTransaction) {
    return operation(services);
  }
  return services.database
    .transaction()
    .execute((database) => operation({ ...services, database }));
}
