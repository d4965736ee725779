import {randomInt} from 'node:crypto';

/** A mobile number that has no account yet and has used none of its hourly codes. */
export function createRandomPhone(): string {
  return `+91${randomInt(8_000_000_000, 9_000_000_000)}`;
}
