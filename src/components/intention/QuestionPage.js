import { normalizeText } from '../../game/text';
import useAsyncAction from '../../hooks/useAsyncAction';
import useBoard from '../../hooks/useBoard';
import useFieldScroll from '../../hooks/useFieldScroll';
import useGoBack from '../../hooks/useGoBack';
import Button from '../common/Button';
import PageHeading from '../common/PageHeading';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import IntentionFields from './IntentionFields';

/** A page that edits a question, and closes when `onSubmit({ intention, topic })` has resolved. */
function QuestionPage({ boardId, form, title, subtitle, submitLabel, onSubmit }) {
  const goBack = useGoBack();
  const { boardText, boardTheme } = useBoard(boardId);
  const { screenProps, onFieldLayout } = useFieldScroll();
  const [submitQuestion, isSubmitting] = useAsyncAction(
    form.handleSubmit(async ({ intention, topic }) => {
      await onSubmit({ intention: normalizeText(intention), topic });
      goBack();
    }),
  );
  return (
    <Screen
      backdropColor={boardTheme.backdrop}
      header={<ScreenHeader />}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submitQuestion} />}
      {...screenProps}
    >
      <PageHeading overline={boardText.title} title={title} subtitle={subtitle} />
      <IntentionFields control={form.control} onLayout={onFieldLayout} />
    </Screen>
  );
}

export default QuestionPage;
