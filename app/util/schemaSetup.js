import * as z from 'zod';

// Zod would compile its parsers with `new Function`, which the page's security policy forbids.
z.config({ jitless: true });
