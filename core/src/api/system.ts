import { z } from 'zod';
import { endpoint } from './endpoint';
import { instant, meterValue } from './fields';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: 'Whether the server is ready, and what time it is there',
  response: z.object({ demo: z.boolean(), now: z.string() }),
});

export const setClock = endpoint({
  method: 'POST',
  path: '/stand-ins/clock',
  access: 'public',
  summary: 'Set the clock, and do all the work that is then due',
  body: z.object({ now: instant }),
  response: z.object({ now: z.string() }),
});

export const setNextOcr = endpoint({
  method: 'POST',
  path: '/stand-ins/ocr',
  access: 'public',
  summary: 'Fix what the next photo reads as',
  body: z.object({
    value: meterValue.nullable(),
    confidence: z.number().min(0).max(1).nullable().default(null),
  }),
});
