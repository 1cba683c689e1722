import { use, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { InSidePanel } from './DetailFrame';

interface DeleteDialogProps {
  name: string;
  message: string;
  confirmLabel?: string;
  disabled?: boolean;
  onDelete(): Promise<void>;
  onClose(): void;
  children?: ReactNode;
}

/** Deletes what the screen shows. The screen goes with it at once, so a refusal comes as a toast. */
export function DeleteDialog({ name, confirmLabel = 'Delete', onDelete, ...dialog }: DeleteDialogProps): ReactNode {
  const navigation = useAppNavigation();
  const inPanel = use(InSidePanel);
  const [remove] = useAction(onDelete);
  function confirm(): void {
    if (!inPanel) navigation.goBack();
    void remove();
  }
  return <ConfirmDialog danger title={`Delete ${name}?`} confirmLabel={confirmLabel} onConfirm={confirm} {...dialog} />;
}
