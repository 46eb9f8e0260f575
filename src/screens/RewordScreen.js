import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import QuestionPage from '../components/intention/QuestionPage';
import JourneyLoader from '../components/journal/JourneyLoader';
import useDraftForm from '../hooks/useDraftForm';
import { rewordIntention } from '../redux/thunks/journeyThunks';

function RewordForm({ journey }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { id: journeyId, boardId, intention, topic } = journey;
  const { form, removeDraft } = useDraftForm(
    `intention:${journeyId}`,
    { intention, topic },
    journeyId,
  );

  async function saveIntention(values) {
    await dispatch(rewordIntention(journeyId, values));
    await removeDraft();
  }

  return (
    <QuestionPage
      boardId={boardId}
      form={form}
      title={t('intention.reword_title')}
      subtitle={t('intention.reword_subtitle')}
      submitLabel={t('common.save')}
      onSubmit={saveIntention}
    />
  );
}

function RewordScreen({ route }) {
  return (
    <JourneyLoader journeyId={route.params.journeyId}>
      {(journey) => <RewordForm journey={journey} />}
    </JourneyLoader>
  );
}

export default RewordScreen;
