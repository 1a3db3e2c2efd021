import { create } from 'zustand';

import type { Tone } from '../../constants/colors';
import type { ButtonVariant } from '../Button';
import type { IconName } from '../Icon';

interface DialogContent {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Defaults to "Cancel"; null leaves the button out. */
  cancelLabel?: string | null;
}

interface ChoiceRequest<Value> extends DialogContent {
  choices: { value: Value; label: string; variant?: ButtonVariant }[];
}

interface OpenDialog extends ChoiceRequest<unknown> {
  /** Receives the index of the choice, or null when the dialog is cancelled. */
  settleRequest: (choiceIndex: number | null) => void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves with the chosen value, or null when the dialog is cancelled. */
export function requestChoice<const Value>(request: ChoiceRequest<Value>): Promise<Value | null> {
  useDialogStore.getState().dialog?.settleRequest(null);
  return new Promise((resolve) => {
    function settleRequest(choiceIndex: number | null): void {
      useDialogStore.setState({ dialog: null });
      resolve(choiceIndex === null ? null : (request.choices[choiceIndex]?.value ?? null));
    }
    useDialogStore.setState({ dialog: { ...request, settleRequest } });
  });
}

export async function requestConfirmation({
  confirmLabel,
  ...content
}: DialogContent & { confirmLabel: string }): Promise<boolean> {
  const variant = content.tone === 'danger' ? 'danger' : 'primary';
  const choice = await requestChoice({
    ...content,
    choices: [{ value: true, label: confirmLabel, variant }],
  });
  return choice === true;
}
