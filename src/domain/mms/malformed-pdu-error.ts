/** `reason` names offsets and sizes only, because a PDU's content must not reach a log. */
export class MalformedPduError extends Error {
  override name = 'MalformedPduError';

  constructor(reason: string) {
    super(`Malformed MMS PDU: ${reason}`);
  }
}

/** Returns the result of `decode`, or null when it throws `MalformedPduError`. */
export function tryDecode<Result>(decode: () => Result): Result | null {
  try {
    return decode();
  } catch (error) {
    if (error instanceof MalformedPduError) {
      return null;
    }
    throw error;
  }
}
