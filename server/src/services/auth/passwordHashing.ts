import { hash, verify } from 'argon2';
import { limitAsync } from 'es-toolkit';

// One Argon2 computation allocates 64 MB and already uses four threads.
const runExclusively = limitAsync(<Result>(task: () => Promise<Result>) => task(), 1);

export function hashPassword(password: string): Promise<string> {
  return runExclusively(() => hash(password));
}

export function verifyPasswordHash(passwordHash: string, password: string): Promise<boolean> {
  return runExclusively(() => verify(passwordHash, password));
}
