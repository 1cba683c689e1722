import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { FormSelect, FormText } from '@/components/form/Fields';
import { useSiteOptions } from '@/components/options';
import { SecretBox } from '@/components/SecretBox';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { OFFER_DAYS } from '@/domain/members/schemas';
import { acceptShare, offerShare } from '@/domain/members/shareCalls';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppDispatch } from '@/hooks/useStore';
import { request } from '@/store/server/request';
import { toastShown } from '@/store/toasts/slice';

import { Submit } from '../accounts/fields';

const offerSchema = z.object({ site_id: z.string('Choose a site') });

function OfferDialog({ onClose }: { onClose(): void }): ReactNode {
  const options = useSiteOptions();
  const [offer, setOffer] = useState<{ code: string; site_name: string }>();
  const form = useAppForm(offerSchema, {}, async (body) => setOffer(await request(offerShare, { body })));
  if (offer) {
    return (
      <Dialog
        shownOnce
        title={`Share ${offer.site_name}`}
        onClose={onClose}
        footer={<Button fill label="Done" onPress={onClose} />}
      >
        <Text variant="small">
          Give this code to an admin of the other organisation. They enter it under Members & Sharing.
        </Text>
        <SecretBox
          label="Share code"
          value={offer.code}
          hint={`Shown only now. It works once, within ${OFFER_DAYS} days.`}
        />
      </Dialog>
    );
  }
  return (
    <Dialog title="Share a site" onClose={onClose}>
      <Text variant="small">
        The other organisation reads its areas, devices, readings and alerts. It changes nothing, and sees no keys,
        rules or members.
      </Text>
      <FormSelect form={form} name="site_id" label="Site" options={options} />
      <Submit form={form} label="Get a code" />
    </Dialog>
  );
}

function AcceptDialog({ onClose }: { onClose(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const form = useAppForm(acceptShare.body, { code: '' }, async (body) => {
    const share = await request(acceptShare, { body });
    dispatch(toastShown(`${share.site_name} is now on your map`));
    onClose();
  });
  return (
    <Dialog title="Accept a shared site" onClose={onClose}>
      <FormText
        form={form}
        name="code"
        label="Share code"
        hint="From an admin of the organisation that owns the site."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <Submit form={form} label="Accept" />
    </Dialog>
  );
}

export function ShareButtons(): ReactNode {
  const [open, setOpen] = useState<'offer' | 'accept'>();
  const close = (): void => setOpen(undefined);
  return (
    <>
      <Row wrap>
        <Button fill kind="secondary" label="Enter a code" onPress={() => setOpen('accept')} />
        <Button fill icon="share-variant" label="Share a site" onPress={() => setOpen('offer')} />
      </Row>
      {open === 'offer' && <OfferDialog onClose={close} />}
      {open === 'accept' && <AcceptDialog onClose={close} />}
    </>
  );
}
