import { z } from 'zod';

// Zod would try to compile its parsers from text, which the server's content security policy reports as a violation.
z.config({ jitless: true });
