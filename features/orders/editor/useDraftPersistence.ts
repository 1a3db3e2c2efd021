import { useEffect, useRef } from 'react';

import { useServices } from '../../../hooks/useServices';
import type { OrderDraft } from '../../../lib/orders/orderDraft';
import { storeDraft } from './draftStore';
import type { OrderForm } from './orderForm';

const TYPING_PAUSE_MS = 300;

/** Stores the form after each pause in typing, and at once when the app leaves the foreground. */
export function useDraftPersistence(
  form: OrderForm,
  isResumed: boolean,
): { discardDraft: () => void } {
  const { preferences, appState } = useServices();
  const isDiscarded = useRef(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let hasChanged = false;
    const initialText = JSON.stringify(form.getValues());
    function flushDraft(): void {
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = undefined;
      // The form mutates its values in place, so the store gets a copy.
      const text = JSON.stringify(form.getValues());
      const draft = JSON.parse(text) as OrderDraft;
      // A form that is back at its initial values has nothing to keep, unless those were a draft.
      const shouldStore = isResumed || text !== initialText;
      if (!isDiscarded.current) storeDraft(preferences, draft.id, shouldStore ? draft : null);
    }
    const unsubscribeForm = form.subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ isDirty }) => {
        // Undoing every change must reach the store too.
        hasChanged ||= isDirty === true;
        if (!hasChanged) return;
        clearTimeout(timer);
        timer = setTimeout(flushDraft, TYPING_PAUSE_MS);
      },
    });
    const unsubscribeAppState = appState.subscribe(flushDraft);
    return () => {
      unsubscribeForm();
      unsubscribeAppState();
      flushDraft();
    };
  }, [form, isResumed, preferences, appState]);

  return {
    discardDraft: () => {
      isDiscarded.current = true;
      storeDraft(preferences, form.getValues('id'), null);
    },
  };
}
