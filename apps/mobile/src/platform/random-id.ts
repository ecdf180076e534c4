import { getRandomValues } from 'expo-crypto';

/** 64 random bits: an id has to be unique among one student's only, and years of them are stored. */
export function randomId(): string {
  return Array.from(getRandomValues(new Uint32Array(2)), (word) => word.toString(36).padStart(7, '0')).join('');
}
