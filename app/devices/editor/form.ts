import { z } from 'zod';

import { createDevice } from '@/domain/devices/calls';
import { unitChangeSchema } from '@/domain/devices/channels';
import { channelSpecSchema } from '@/domain/devices/schemas';
import type { AppForm } from '@/hooks/useAppForm';

/** A channel has a slot once the server has stored it. */
const editedChannelSchema = channelSpecSchema.partial({ slot: true }).extend(unitChangeSchema.shape);
export type EditedChannel = z.infer<typeof editedChannelSchema>;

export const deviceFormSchema = createDevice.body
  .omit({ id: true, template_id: true, audience: true })
  .required()
  .extend({ site_id: z.guid('Choose a site'), channels: z.array(editedChannelSchema) });
export type DeviceValues = z.infer<typeof deviceFormSchema>;
export type DeviceForm = AppForm<DeviceValues, DeviceValues>;

export const AS_TYPED = { shouldDirty: true, shouldValidate: true };
