import { Platform } from 'react-native';
import { z } from 'zod';

// Compiled schemas need `eval`, which the web app's content security policy forbids. This runs before any is made.
z.config({ jitless: true });

// Browsers offer service workers only over HTTPS and on localhost.
if (Platform.OS === 'web' && !__DEV__) void navigator.serviceWorker?.register('/app/service-worker.js').catch(() => {});
