const LARGEST_TRIAL_DIVISOR = 1000n;

/** Each prime with its exponent. A large cofactor is left whole. */
export function factorise(integer: bigint): [prime: bigint, exponent: number][] {
  const factors: [bigint, number][] = [];
  let rest = integer;
  for (let prime = 2n; prime <= LARGEST_TRIAL_DIVISOR && prime * prime <= rest; prime++) {
    let exponent = 0;
    for (; rest % prime === 0n; rest /= prime) exponent++;
    if (exponent > 0) factors.push([prime, exponent]);
  }
  return rest > 1n ? [...factors, [rest, 1]] : factors;
}

/** The positive ones. */
export function divisorsOf(integer: bigint): bigint[] {
  let divisors = [1n];
  for (const [prime, exponent] of factorise(integer)) {
    divisors = divisors.flatMap((divisor) =>
      Array.from({ length: exponent + 1 }, (_, k) => divisor * prime ** BigInt(k)),
    );
  }
  return divisors;
}
