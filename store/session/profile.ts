import { updateMe } from '@/domain/accounts/profile';
import type { BodyOf } from '@/domain/call';

import { submit } from '../queue/sender';
import { foresee } from './account';

export async function saveProfile(body: BodyOf<typeof updateMe>): Promise<void> {
  foresee(({ user }) => ({ user: { ...user, ...body, preferences: { ...user.preferences, ...body.preferences } } }));
  await submit(updateMe, { body }, { label: 'Change your settings' });
}
