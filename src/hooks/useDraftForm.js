import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { getDrafts, writeDraft } from '../redux/thunks/draftThunks';

/**
 * A react-hook-form form whose values are written to the device on every change. With `journeyId`
 * the draft is deleted together with that journey.
 */
export default function useDraftForm(draftKey, defaultValues, journeyId) {
  const dispatch = useDispatch();
  const [restoredDraft] = useState(() => dispatch(getDrafts())[draftKey]);
  const form = useForm({ defaultValues: { ...defaultValues, ...restoredDraft } });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => dispatch(writeDraft(draftKey, { journeyId, ...values })),
      }),
    [dispatch, draftKey, form, journeyId],
  );

  return { form, restoredDraft, removeDraft: () => dispatch(writeDraft(draftKey, null)) };
}
