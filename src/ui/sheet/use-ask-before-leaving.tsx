import { useOwnBack } from '../use-own-back';

import { ConfirmSheet } from './ConfirmSheet';
import { DISCARD_QUESTION } from './Sheet';
import { useSheets } from './SheetHost';

/** For a form on a screen. Guards Back, and gives the same guard for the form's own Cancel. */
export function useAskBeforeLeaving(hasUnsavedInput: boolean): (leave: () => void) => void {
  const { open } = useSheets();

  const askFirst = (leave: () => void): void => {
    if (!hasUnsavedInput) return leave();
    open(
      <ConfirmSheet
        title={DISCARD_QUESTION}
        text="It has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        danger
        onConfirm={leave}
      />,
    );
  };

  useOwnBack(hasUnsavedInput, askFirst);
  return askFirst;
}
