import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { findReflection } from '../game/reflections';
import { showErrorToast } from '../redux/slices/toastsSlice';
import {
  deleteReflection,
  getReflectionDraftKey,
  saveReflection,
} from '../redux/thunks/reflectionThunks';
import useAsyncAction from './useAsyncAction';
import useDialog from './useDialog';
import useDraftForm from './useDraftForm';
import useGoBack from './useGoBack';

/** Every way of leaving the editor saves its text; only a confirmed deletion discards it. */
export default function useReflectionEditor(journey, { reflectionId, moveId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const { requestConfirmation } = useDialog();
  const isSettledRef = useRef(false);
  const originalText = findReflection(journey, reflectionId)?.text ?? '';
  const { form } = useDraftForm(getReflectionDraftKey(reflectionId), {
    journeyId: journey.id,
    reflectionId,
    moveId,
    originalText,
    text: originalText,
  });

  useEffect(
    () => () => {
      if (!isSettledRef.current) {
        dispatch(saveReflection(form.getValues())).catch((error) =>
          dispatch(showErrorToast(error)),
        );
      }
    },
    [dispatch, form],
  );

  async function settleAndClose(thunk) {
    await dispatch(thunk);
    isSettledRef.current = true;
    goBack();
  }

  const [submitReflection, isSaving] = useAsyncAction(() =>
    form.handleSubmit((draft) => settleAndClose(saveReflection(draft)))(),
  );

  const [confirmDeletion] = useAsyncAction(async () => {
    if (!originalText && !form.getValues('text').trim()) {
      goBack();
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('reflection.delete_title'),
      message: t('reflection.delete_message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await settleAndClose(deleteReflection(journey.id, reflectionId));
    }
  });

  return { control: form.control, submitReflection, isSaving, confirmDeletion };
}
