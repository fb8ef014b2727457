/** Evidence for a message's category. Each has a user-facing sentence in the `reasons` strings. */
export type Reason = 'blockedPhrase' | SenderReason | LinkReason | WordingReason;

type SenderReason =
  | 'knownSender'
  | 'registeredSender'
  | 'governmentSender'
  | 'promotionalSender'
  | 'businessSender'
  | 'foreignSender'
  | 'emailSender';

type LinkReason =
  | 'brandLinkMismatch'
  | 'lookalikeLink'
  | 'ipAddressLink'
  | 'appDownloadLink'
  | 'unusualLink'
  | 'chatLink'
  | 'shortenedLink';

type WordingReason =
  | 'disguisedText'
  | 'urgentPaymentLink'
  | 'accountThreat'
  | 'detailsRequest'
  | 'deliveryProblem'
  | 'prizeLure'
  | 'jobLure'
  | 'investmentLure'
  | 'loanLure'
  | 'refundLure'
  | 'legalThreat'
  | 'familyImpersonation'
  | 'scamWording'
  | 'oneTimeCode'
  | 'paymentWording'
  | 'billWording'
  | 'deliveryWording'
  | 'bookingWording'
  | 'noticeWording'
  | 'offerWording'
  | 'personalWording'
  | 'inconclusiveWording';
