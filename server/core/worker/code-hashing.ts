import { compareSync, hashSync } from 'bcryptjs';

// A code is valid for 10 minutes and 5 attempts, so it needs a lower cost than a password.
const BCRYPT_COST = 8;

export function hashCode(code: string): string {
  return hashSync(code, BCRYPT_COST);
}

export function compareCode({ code, codeHash }: { code: string; codeHash: string }): boolean {
  return compareSync(code, codeHash);
}
