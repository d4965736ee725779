import {useEffect, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {createEmptyValues} from '../../domain/listingForm/createFormValues';
import {hasFormChanges} from '../../domain/listingForm/hasFormChanges';
import {PHOTO_DIRECTORIES} from '../../domain/listingForm/photoDirectories';
import {draftSaved} from '../../store/sellDraftSlice';
import {useAppStore} from '../../store/storeHooks';
import {
  useListingForm,
  type ListingFormController,
} from './form/useListingForm';

interface DraftForm {
  draftId: string;
  controller: ListingFormController;
}

/** A listing form that starts from the stored draft and stores every change. */
export function useDraftForm(): DraftForm {
  const store = useAppStore();
  const [initialDraft] = useState(() => {
    const {sellDraft, preferences} = store.getState();
    return (
      sellDraft.draft ?? {
        id: createUuid(),
        step: 'details' as const,
        values: createEmptyValues(preferences.cityId),
      }
    );
  });
  const controller = useListingForm({
    initialValues: initialDraft.values,
    initialStep: initialDraft.step,
    photoDirectory: PHOTO_DIRECTORIES.draft,
  });
  const {form, position} = controller;

  useEffect(() => {
    function saveDraft(): void {
      const values = form.getValues();
      const hasDraft = store.getState().sellDraft.draft !== null;
      if (hasDraft || hasFormChanges(values, initialDraft.values)) {
        const {id} = initialDraft;
        // The store freezes what it receives, and the form mutates its own object.
        store.dispatch(
          draftSaved({id, step: position.step, values: {...values}}),
        );
      }
    }
    saveDraft();
    return form.subscribe({formState: {values: true}, callback: saveDraft});
  }, [form, initialDraft, position.step, store]);

  return {draftId: initialDraft.id, controller};
}
