import type { TransactionRecord } from '../src/domain/ledger/ledger-entry';

/** A debit of ₹500 from an HDFC account. Its `messageId` follows from its time. */
export function buildTransactionRecord(fields: Partial<TransactionRecord> = {}): TransactionRecord {
  return {
    messageId: fields.occurredAtMs ?? 0,
    threadId: 1,
    senderKey: 'HDFCBK',
    occurredAtMs: 0,
    type: 'debit',
    amountMinor: 50_000,
    currency: 'INR',
    merchant: null,
    accountSuffix: '4821',
    accountKind: 'bankAccount',
    counterpartySuffix: null,
    balanceMinor: null,
    referenceNumber: null,
    purpose: null,
    correction: null,
    ...fields,
  };
}
