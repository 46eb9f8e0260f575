import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { writeDraft } from '../redux/thunks/draftThunks';
import useDraftForm from './useDraftForm';

function removePrefix(text, prefix) {
  return text.startsWith(prefix) ? text.slice(prefix.length).trimStart() : text;
}

/** The typed and dictated text of the message input, which is kept as a draft until it is sent. */
export default function useMessageInput(journeyId) {
  const dispatch = useDispatch();
  const draftKey = `message:${journeyId ?? 'opening'}`;
  const { form } = useDraftForm(draftKey, { text: '' }, journeyId);
  const text = useWatch({ control: form.control, name: 'text' });
  const getText = () => form.getValues('text');
  const setText = (value) => form.setValue('text', value);
  const previousDraftKeyRef = useRef(draftKey);

  // The key changes when the journey starts, and the player may already be typing.
  useEffect(() => {
    if (previousDraftKeyRef.current !== draftKey) {
      dispatch(writeDraft(draftKey, { journeyId, ...form.getValues() }));
      dispatch(writeDraft(previousDraftKeyRef.current, null));
      previousDraftKeyRef.current = draftKey;
    }
  }, [dispatch, draftKey, form, journeyId]);

  return {
    text,
    getText,
    setText,
    /** Removes `sentText`, and keeps what was added while it was being stored. */
    removeSentText: (sentText) => setText(removePrefix(getText(), sentText)),
  };
}
