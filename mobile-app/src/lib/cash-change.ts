const NOTES = [10_000, 20_000, 50_000, 100_000];

/** The round sums that someone paying this amount is likely to hand over. */
export function likelyTenders(amount: number): number[] {
  const sums = NOTES.map((note) => Math.ceil(amount / note) * note).filter((sum) => sum > amount);
  return [...new Set(sums)].slice(-2);
}
