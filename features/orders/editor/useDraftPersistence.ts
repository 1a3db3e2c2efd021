import { useEffect, useRef } from 'react';

import { useServices } from '../../../hooks/useServices';
import type { OrderDraft } from '../../../lib/orders/orderDraft';
import { storeDraft } from './draftStore';
import type { OrderForm } from './orderForm';

const TYPING_PAUSE_MS = 300;

/** Stores the form after each pause in typing, and at once when the app leaves the foreground. */
export function useDraftPersistence(form: OrderForm): { discardDraft: () => void } {
  const { preferences, appState } = useServices();
  const isDiscarded = useRef(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let hasChanged = false;
    function flushDraft(): void {
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = undefined;
      // The form mutates its values in place, so the store gets a copy.
      const draft = JSON.parse(JSON.stringify(form.getValues())) as OrderDraft;
      if (!isDiscarded.current) storeDraft(preferences, draft.id, draft);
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
  }, [form, preferences, appState]);

  return {
    discardDraft: () => {
      isDiscarded.current = true;
      storeDraft(preferences, form.getValues('id'), null);
    },
  };
}
