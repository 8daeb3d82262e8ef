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
  /** For a question whose other answer Close alone does not make plain. */
  cancelLabel?: string;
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
  cancelLabel,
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
          {cancelLabel && <Button label={cancelLabel} kind="secondary" onPress={close} />}
        </>
      }
    >
      <Text>{text}</Text>
      {children}
    </Sheet>
  );
}
