export function newSeed(): number {
  return 1 + Math.floor(Math.random() * 1e9);
}
