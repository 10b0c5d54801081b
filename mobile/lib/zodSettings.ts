import { z } from 'zod';

// Zod would try `eval` as each schema is built, which the web build's content security policy reports.
z.config({ jitless: true });
