import { getCalendars, getLocales } from 'expo-localization';
import { z } from 'zod';

import { localeOf, setLocale } from '@/domain/locale';

// Compiled schemas need `eval`, which the web app's content security policy forbids. This runs before any is made.
z.config({ jitless: true });

setLocale(localeOf({ ...getLocales()[0], ...getCalendars()[0] }));
