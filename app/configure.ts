import { z } from 'zod';

// Compiled schemas need `eval`, which the web app's content security policy forbids. This runs before any is made.
z.config({ jitless: true });
