/** `reason` names offsets and sizes only, because a PDU's content must not reach a log. */
export class MalformedPduError extends Error {
  override name = 'MalformedPduError';

  constructor(reason: string) {
    super(`Malformed MMS PDU: ${reason}`);
  }
}
