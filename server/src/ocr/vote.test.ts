import { describe, expect, it } from 'vitest';
import type { Column } from './strip';
import { vote } from './vote';

const byDigit = (shares: Record<number, number> = {}) =>
  Array.from({ length: 10 }, (_, digit) => shares[digit] ?? 0);
const gap: Column = {
  place: 0,
  blank: 1,
  black: byDigit(),
  red: byDigit(),
  leaving: byDigit(),
  arriving: byDigit(),
};
const black = (digit: number): Column => ({ ...gap, blank: 0, black: byDigit({ [digit]: 1 }) });
const red = (digit: number): Column => ({ ...gap, blank: 0, red: byDigit({ [digit]: 1 }) });
const blacks = (digits: string) => [...digits].map((digit) => black(Number(digit)));
const spaced = (...wheels: Column[]) => wheels.flatMap((wheel) => [gap, wheel]);

/** A wheel between `from` and the next digit, which the network takes for the next with this probability. */
function rolling(from: number, asNext: number, colour: 'black' | 'red' = 'black'): Column {
  const to = (from + 1) % 10;
  return {
    ...gap,
    blank: 0,
    [colour]: byDigit({ [from]: 1 - asNext, [to]: asNext }),
    leaving: byDigit({ [from]: 1 }),
    arriving: byDigit({ [to]: 1 }),
  };
}

describe('spelling the wheels', () => {
  it('reads the black wheels and leaves out the red', () => {
    const verdict = vote([spaced(...blacks('00176'), red(4), red(2))]);
    expect(verdict).toMatchObject({ value: 176, probability: 1 });
    expect(verdict?.blackWheels).toHaveLength(5);
  });

  it('counts a digit that spans two columns once', () => {
    expect(vote([[...spaced(...blacks('0123')), black(3)]])?.value).toBe(123);
  });

  it.each([
    ['three black wheels', blacks('176')],
    ['seven black wheels', blacks('0000176')],
    ['a black wheel after a red one', [...blacks('0017'), red(3), black(6)]],
  ])('finds no value in %s', (_, wheels) => {
    expect(vote([spaced(...wheels)])).toBeNull();
  });

  it('is only as sure as its views agree', () => {
    const views = ['00176', '00176', '00176', '00178'].map((digits) => spaced(...blacks(digits)));
    expect(vote(views)).toMatchObject({ value: 176, probability: 0.75 });
  });
});

describe('a last black wheel caught half-way', () => {
  it('is sure of either digit when there are no red wheels', () => {
    expect(vote([spaced(...blacks('0017'), rolling(5, 0.6))])).toMatchObject({ value: 176, probability: 1 });
  });

  it('stays unsure when red wheels should have told which', () => {
    expect(vote([spaced(...blacks('0017'), rolling(5, 0.6), red(4))])?.probability).toBe(0.6);
  });

  it('is no excuse for confusing two digits at rest', () => {
    const smudged = { ...black(5), black: byDigit({ 5: 0.4, 6: 0.6 }) };
    expect(vote([spaced(...blacks('0017'), smudged)])?.probability).toBe(0.6);
  });
});

describe('wheels that roll together', () => {
  it.each([
    ['39, not 49', [...blacks('000'), rolling(3, 0.95), rolling(9, 0.1)], 39],
    ['40, not 30', [...blacks('000'), rolling(3, 0.05), rolling(9, 0.9)], 40],
    ['200, not 190', [...blacks('00'), rolling(1, 0.2), rolling(9, 0.1), rolling(9, 0.9)], 200],
    ['175 until the red wheel has turned', [...blacks('0017'), rolling(5, 0.9), rolling(9, 0.1, 'red')], 175],
  ])('reads %s', (_, wheels, value) => {
    const verdict = vote([spaced(...wheels)]);
    expect(verdict?.value).toBe(value);
    expect(verdict?.probability).toBeGreaterThan(0.89);
  });

  it('leaves a crooked wheel alone when its neighbour is at rest', () => {
    expect(vote([spaced(...blacks('000'), rolling(3, 1), black(9))])).toMatchObject({
      value: 49,
      probability: 1,
    });
  });
});
