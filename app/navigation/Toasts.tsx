import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastStack } from '@/components/ui/ToastStack';
import { SECOND } from '@/domain/time';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { toastDismissed, type Toast } from '@/store/toasts/slice';

/** Speaks a toast once and ends it in time, however many windows draw it. */
function ToastLife({ id, text, tone }: Toast): ReactNode {
  const dispatch = useAppDispatch();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => dispatch(toastDismissed(id)), (tone === 'ok' ? 3 : 7) * SECOND);
    return () => clearTimeout(timer);
  }, [dispatch, id, text, tone]);
  return null;
}

export function Toasts(): ReactNode {
  const toasts = useAppSelector((state) => state.toasts);
  return (
    <>
      <ToastStack />
      {toasts.map((toast) => (
        <ToastLife key={toast.id} {...toast} />
      ))}
    </>
  );
}
