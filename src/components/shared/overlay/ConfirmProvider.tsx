import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { ConfirmContext, type Confirm, type ConfirmOptions } from '@/hooks/useConfirm';

import { Button } from '../Button';
import { Dialog } from './Dialog';

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  // Declines a request that another one replaces. It has no effect on one that was answered.
  useEffect(() => () => request?.resolve(false), [request]);

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request ? (
        <Dialog
          title={request.title}
          message={request.message}
          onDismiss={() => resolveRequest(false)}
        >
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'destructive' : 'primary'}
            onPress={() => resolveRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? 'Cancel'}
            variant="tonal"
            onPress={() => resolveRequest(false)}
          />
        </Dialog>
      ) : null}
    </ConfirmContext>
  );
}
