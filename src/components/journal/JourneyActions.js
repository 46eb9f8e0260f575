import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isJourneyEnded } from '../../game/journey';
import { getMoveReflections } from '../../game/reflections';
import useJourneyDeletion from '../../hooks/useJourneyDeletion';
import useReflectionNavigation from '../../hooks/useReflectionNavigation';
import { spacing } from '../../utils/theme';
import Button from '../common/Button';
import ReflectionList from '../reading/ReflectionList';

/** The end of a summary: reflections on the whole journey, and its deletion. */
function JourneyActions({ journey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addReflection } = useReflectionNavigation(journey);
  const confirmDeletion = useJourneyDeletion(journey.id);
  return (
    <View style={styles.container}>
      <ReflectionList
        journey={journey}
        title={t('reflection.on_journey')}
        reflections={getMoveReflections(journey, null)}
      />
      {journey.messages.length > 0 && isJourneyEnded(journey) && (
        <Button
          label={t('conversation.title')}
          icon="chatbubbles-outline"
          variant="secondary"
          onPress={() =>
            navigation.navigate('Conversation', { journeyId: journey.id }, { pop: true })
          }
        />
      )}
      <Button
        label={t('summary.reflect')}
        icon="create-outline"
        variant="secondary"
        onPress={() => addReflection(null)}
      />
      <Button
        label={t('summary.delete')}
        icon="trash-outline"
        variant="text"
        onPress={confirmDeletion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginTop: spacing.md },
});

export default JourneyActions;
