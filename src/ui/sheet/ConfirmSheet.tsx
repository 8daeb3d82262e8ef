import type { ReactElement, ReactNode } from 'react';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { useAction } from '../use-action';

import { Sheet } from './Sheet';
import { useSheets } from './SheetHost';

interface Props {
  title: string;
  /** What will happen. */
  text: string;
  confirmLabel: string;
  danger?: boolean;
  disabled?: boolean;
  /** The sheet closes once this resolves, and shows the error if it rejects. */
  onConfirm(): Promise<unknown> | void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  danger,
  disabled,
  onConfirm,
  children,
}: Props): ReactElement {
  const { close } = useSheets();
  const confirm = useAction(async () => {
    await onConfirm();
    close();
  });
  return (
    <Sheet
      title={title}
      footer={
        <>
          {confirm.failure && <Notice tone="error" text={confirm.failure} />}
          <Button
            label={confirmLabel}
            kind={danger ? 'danger' : 'primary'}
            disabled={disabled}
            busy={confirm.isBusy}
            onPress={confirm.run}
          />
        </>
      }
    >
      <Text>{text}</Text>
      {children}
    </Sheet>
  );
}
