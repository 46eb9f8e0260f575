import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import IconButton from '../components/common/IconButton';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import TextField from '../components/common/TextField';
import JourneyLoader from '../components/journal/JourneyLoader';
import { getPositionAfterMove } from '../game/applyRoll';
import { TEXT_LIMITS } from '../game/text';
import useBoard from '../hooks/useBoard';
import useFieldScroll from '../hooks/useFieldScroll';
import useReflectionEditor from '../hooks/useReflectionEditor';
import { getEntryPrompt } from '../utils/entryPrompts';
import { colors, spacing } from '../utils/theme';

// The field fits above the keyboard and scrolls its own text, which keeps the caret visible.
const FIELD_HEIGHT_RATIO = 0.22;

function ReflectionEditor({ journey, reflectionId, moveId }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { boardText, boardTheme } = useBoard(journey.boardId);
  const editor = useReflectionEditor(journey, { reflectionId, moveId });
  const { screenProps, onFieldLayout } = useFieldScroll();
  const move = journey.moves.find(({ id }) => id === moveId);
  const square = move && boardText.squares[getPositionAfterMove(move)];
  const prompt =
    square?.question ?? (move ? getEntryPrompt(journey, move) : t('reflection.journey_prompt'));
  return (
    <Screen
      backdropColor={boardTheme.backdrop}
      header={
        <ScreenHeader
          title={square?.name ?? t('reflection.title')}
          subtitle={journey.intention}
          subtitleVariant="quoteSmall"
          action={
            <IconButton
              icon="trash-outline"
              label={t('reflection.delete')}
              onPress={editor.confirmDeletion}
            />
          }
        />
      }
      footer={
        <Button
          label={t('common.save')}
          isLoading={editor.isSaving}
          onPress={editor.submitReflection}
        />
      }
      {...screenProps}
    >
      <AppText variant="quote" color={colors.gold} style={styles.text}>
        {prompt}
      </AppText>
      <TextField
        control={editor.control}
        name="text"
        label={t('reflection.yours')}
        placeholder={t('reflection.placeholder')}
        limit={TEXT_LIMITS.reflection}
        variant="quote"
        multiline
        autoFocus
        onLayout={onFieldLayout}
        inputStyle={{ height: height * FIELD_HEIGHT_RATIO }}
      />
      <AppText variant="caption" color={colors.textMuted} style={styles.text}>
        {t('reflection.kept_hint')}
      </AppText>
    </Screen>
  );
}

function ReflectionScreen({ route }) {
  const { journeyId, reflectionId, moveId } = route.params;
  // A double tap on Reflect navigates twice, the second time with another `reflectionId`.
  return (
    <JourneyLoader journeyId={journeyId}>
      {(journey) => (
        <ReflectionEditor
          key={reflectionId}
          journey={journey}
          reflectionId={reflectionId}
          moveId={moveId}
        />
      )}
    </JourneyLoader>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xs },
});

export default ReflectionScreen;
