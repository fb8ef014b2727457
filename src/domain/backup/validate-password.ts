export const MIN_PASSWORD_LENGTH = 8;

export type PasswordError = 'tooShort' | 'mismatch';

export function validatePassword(password: string, confirmation: string): PasswordError | null {
  if (password.length < MIN_PASSWORD_LENGTH) {
    return 'tooShort';
  }
  return password === confirmation ? null : 'mismatch';
}
