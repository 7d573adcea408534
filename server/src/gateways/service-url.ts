import { z } from 'zod';

/** Where an outside service is. Credentials go there, so it is HTTPS unless it is on this machine. */
export const serviceUrl = z
  .url({ protocol: /^https?$/ })
  .regex(/^(https:|http:\/\/(127\.0\.0\.1|localhost|\[::1\])(:\d+)?(\/|$))/, 'Must be an https address')
  .transform((url) => url.replace(/\/+$/, ''));
