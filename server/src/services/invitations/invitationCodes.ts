import { randomInt } from 'node:crypto';

import { range } from 'es-toolkit';

import { calculateSha256 } from '../../utils/hashing.js';

/** Omits 0, 1, I and O, which are easy to confuse. Twelve characters hold 60 bits. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const SEGMENT_COUNT = 3;
const SEGMENT_LENGTH = 4;

function generateSegment(): string {
  return range(SEGMENT_LENGTH)
    .map(() => ALPHABET.charAt(randomInt(ALPHABET.length)))
    .join('');
}

export function generateInvitationCode(): string {
  return range(SEGMENT_COUNT).map(generateSegment).join('-');
}

/** Ignores letter case, whitespace and dashes. */
export function hashInvitationCode(code: string): string {
  const normalizedCode = code.replace(/[\s\p{Dash}]/gu, '').toUpperCase();
  return calculateSha256(normalizedCode);
}
