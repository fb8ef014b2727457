export type SmsUri = { recipients: string[]; body: string | null };

/** Links made for iPhones start the fields with `&` or `;` instead of `?`. */
const SMS_URI_PATTERN = /^[a-z]+:\/*(.*?)(?:(?:[?&]|;(?=body=))(.*))?$/is;

/** Reads an `sms:`, `smsto:`, `mms:` or `mmsto:` URI (RFC 5724). */
export function parseSmsUri(uri: string): SmsUri {
  const [, recipientList = '', fields = ''] = SMS_URI_PATTERN.exec(uri) ?? [];
  // A plus sign is literal here, and URLSearchParams would read it as a space.
  const parameters = new URLSearchParams(`to=${recipientList}&${fields}`.replaceAll('+', '%2B'));
  return { recipients: splitRecipients(parameters.get('to')), body: parameters.get('body') };
}

export function splitRecipients(recipientList: string | null): string[] {
  return (recipientList ?? '')
    .split(/[,;]/)
    .map((recipient) => recipient.trim())
    .filter((recipient) => recipient !== '');
}
