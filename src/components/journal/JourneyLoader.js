import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import useJourneyDeletion from '../../hooks/useJourneyDeletion';
import { selectJourney } from '../../redux/slices/journalSlice';
import { loadJourney } from '../../redux/thunks/journeyThunks';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';

/** Renders `children(journey)`, or a screen that says why the journey cannot be shown. */
function JourneyLoader({ journeyId, children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const journey = useSelector((state) => selectJourney(state, journeyId));
  const confirmDeletion = useJourneyDeletion(journeyId);
  const [hasFailed, setHasFailed] = useState(false);
  const isLoading = journey === undefined && !hasFailed;

  useEffect(() => {
    if (isLoading) {
      dispatch(loadJourney(journeyId)).catch(() => setHasFailed(true));
    }
  }, [dispatch, isLoading, journeyId]);

  if (journey) {
    return children(journey);
  }
  return (
    <Screen header={<ScreenHeader />}>
      {hasFailed && (
        <EmptyState icon="alert" message={t('errors.journey_unreadable')}>
          <Button label={t('common.retry')} onPress={() => setHasFailed(false)} />
          <Button label={t('summary.delete')} variant="text" onPress={confirmDeletion} />
        </EmptyState>
      )}
      {journey === null && isFocused && (
        <EmptyState icon="book-outline" message={t('errors.journey_missing')}>
          <Button label={t('common.go_home')} onPress={() => navigation.popToTop()} />
        </EmptyState>
      )}
    </Screen>
  );
}

export default JourneyLoader;
