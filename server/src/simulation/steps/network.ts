import assert from 'node:assert/strict';
import type { Step } from '../world';

export const deliverDelayed: Step = async (world) => {
  await world.dice.draw(world.delayed)?.();
};

/** A reply was lost, lately or long ago, and the same request comes again. */
export const repeatRequest: Step = async (world) => {
  const request = world.dice.any(world.dice.chance(50) ? world.saved.slice(-3) : world.saved);
  if (!request) return;
  world.note(request.house, 'repeated request', request.name);
  assert.equal((await request.resend()).status, 409, `A repeated ${request.name} is not answered with 409`);
};
