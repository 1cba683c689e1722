import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';

import { FormSelect, FormText } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Card } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Progress } from '@/components/ui/States';
import { Field } from '@/components/ui/TextField';
import { createLayer } from '@/domain/layers/calls';
import { formatBytes, LAYER_LIMITS } from '@/domain/layers/schemas';
import { useAction } from '@/hooks/useAction';
import { useAppForm } from '@/hooks/useAppForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { pickFile } from '@/store/platform/files';
import { request } from '@/store/server/request';

import { useSiteField } from './useSiteField';

type PickedFile = NonNullable<Awaited<ReturnType<typeof pickFile>>>;

/** A phone has to hold the whole file in memory to send it. A browser sends it from the disk. */
const MOST_BYTES = Platform.OS === 'web' ? LAYER_LIMITS.packBytes : LAYER_LIMITS.phoneUploadBytes;

const FILE_HINT =
  `A tile pack: MBTiles or PMTiles, picture or vector, up to ${formatBytes(MOST_BYTES)}. ` +
  `Or a site plan: PNG, JPEG or WebP, up to ${formatBytes(LAYER_LIMITS.planBytes)}.`;

const TOO_LARGE =
  `This file is over ${formatBytes(MOST_BYTES)}. ` +
  (Platform.OS === 'web' ? 'Leave out its finest zoom level, or split it.' : 'Upload it from the web app.');

const schema = createLayer.query.extend({
  file: z.custom<PickedFile>(Boolean, 'Choose a file').refine(({ size }) => size <= MOST_BYTES, TOO_LARGE),
});

export function AddLayerScreen({ navigation }: ScreenProps<'AddLayer'>): ReactNode {
  const [sent, setSent] = useState(0);
  const form = useAppForm(schema, { name: '' }, async ({ file, ...query }) => {
    setSent(0);
    const { id } = await request(createLayer, { query }, { bytes: await file.read(), onProgress: setSent });
    navigation.replace('LayerEditor', { id });
  });
  const [chooseFile] = useAction(async () => {
    const picked = await pickFile();
    if (!picked) return;
    form.setValue('file', picked, { shouldDirty: true, shouldValidate: true });
    const name = picked.name.replace(/\.\w+$/, '');
    if (!form.getFieldState('name').isDirty) form.setValue('name', name, { shouldValidate: true });
  });
  const file = form.watch('file') as PickedFile | undefined;
  const siteField = useSiteField(/\.(png|jpe?g|webp)$/i.test(file?.name ?? ''));

  return (
    <FormScreen title="Add layer" form={form} submitLabel="Upload">
      <Field label="File" hint={FILE_HINT} error={form.formState.errors.file?.message}>
        <Card flush>
          <ListRow
            icon={file ? 'file-outline' : 'file-upload-outline'}
            title={file?.name ?? 'Choose a file'}
            detail={file && formatBytes(file.size)}
            aria-label={file && `Replace the file ${file.name}`}
            disabled={form.busy}
            onPress={chooseFile}
          />
        </Card>
      </Field>
      <FormText form={form} name="name" label="Name" />
      <FormSelect form={form} name="site_id" {...siteField} />
      {form.busy &&
        (sent < 1 ? <Progress label="Uploading" fraction={sent} /> : <Progress label="Checking the file" />)}
    </FormScreen>
  );
}
