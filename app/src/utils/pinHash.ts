import {pbkdf2Async} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';

// As much as a cheap phone without a JIT does in a blink.
const ITERATIONS = 1000;

export const pinHash = async (pin: string, salt: string) =>
  bytesToHex(await pbkdf2Async(sha256, pin, salt, {c: ITERATIONS}));
