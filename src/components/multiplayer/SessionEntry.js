import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { TEXT_LIMITS } from '../../game/text';
import useBoard from '../../hooks/useBoard';
import useSessionEntry from '../../hooks/useSessionEntry';
import { selectIsSocketUsable } from '../../redux/slices/multiplayerSlice';
import { selectCurrentBoardId } from '../../redux/slices/unlocksSlice';
import { colors, spacing } from '../../utils/theme';
import BoardThumbnail from '../board/BoardThumbnail';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import CodeInput from '../common/CodeInput';
import FieldError from '../common/FieldError';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import SectionLabel from '../common/SectionLabel';
import TextField from '../common/TextField';
import ConnectionBanner from './ConnectionBanner';
import MembershipCard from './MembershipCard';

// Each is the platform's keyboard with Latin letters, whatever the player's own script is.
const CODE_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

function SessionEntry({ initialCode }) {
  const { t } = useTranslation();
  const { board, boardText, boardTheme } = useBoard(useSelector(selectCurrentBoardId));
  const isUsable = useSelector(selectIsSocketUsable);
  const entry = useSessionEntry(initialCode);
  const canJoin = isUsable && entry.isCodeComplete;
  return (
    <Screen
      backdropColor={boardTheme.backdrop}
      header={<ScreenHeader title={t('multiplayer.title')} subtitle={t('multiplayer.subtitle')} />}
    >
      <ConnectionBanner />
      <MembershipCard />
      <SectionLabel>{t('multiplayer.your_name')}</SectionLabel>
      <TextField
        control={entry.control}
        name="name"
        label={t('multiplayer.your_name')}
        limit={TEXT_LIMITS.playerName}
        autoComplete="given-name"
      />
      <SectionLabel>{t('multiplayer.join_title')}</SectionLabel>
      <Card style={styles.card}>
        <CodeInput
          label={t('multiplayer.code_label')}
          code={entry.code}
          onChangeText={entry.changeCode}
          isInvalid={Boolean(entry.joinErrorKey)}
          autoCapitalize="characters"
          keyboardType={CODE_KEYBOARD_TYPE}
          enterKeyHint="go"
          onSubmitEditing={() => canJoin && entry.joinSession()}
        />
        <FieldError message={entry.joinErrorKey && t(entry.joinErrorKey)} isCentered />
        <Button
          label={t('multiplayer.join')}
          variant={entry.isCodeComplete ? 'primary' : 'secondary'}
          isLoading={entry.isJoining}
          isDisabled={!canJoin}
          onPress={entry.joinSession}
        />
      </Card>
      <SectionLabel>{t('multiplayer.create_title')}</SectionLabel>
      <Card style={styles.card}>
        <View style={styles.boardRow}>
          <BoardThumbnail board={board} size={60} />
          <View style={styles.boardTexts}>
            <AppText variant="heading">{boardText.title}</AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {t('multiplayer.create_hint')}
            </AppText>
          </View>
        </View>
        <Button
          label={t('multiplayer.create')}
          variant={entry.isCodeComplete ? 'secondary' : 'primary'}
          isLoading={entry.isCreating}
          isDisabled={!isUsable}
          onPress={entry.createSession}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  boardRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  boardTexts: { flex: 1 },
});

export default SessionEntry;
