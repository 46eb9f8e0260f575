import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { findUnansweredMessage } from '../../game/conversation';
import { countCodePoints, TEXT_LIMITS } from '../../game/text';
import { selectIsOnline } from '../../redux/slices/syncSlice';
import { colors, sizes, spacing } from '../../utils/theme';
import AppTextInput from '../common/AppTextInput';
import Banner from '../common/Banner';
import FieldError from '../common/FieldError';
import IconButton from '../common/IconButton';
import QuickReplies from './QuickReplies';
import VoiceStatus from './VoiceStatus';

function MessageComposer({ journey, chat }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const { fontScale } = useWindowDimensions();
  const { voice, text } = chat;
  const length = countCodePoints(text);
  const excessLength = length - TEXT_LIMITS.message.max;
  const isBlocked = !isOnline || chat.isReplying;
  const hasFailedMessage = !chat.isReplying && Boolean(findUnansweredMessage(chat.messages));
  const isListening = voice.phase === 'listening';
  const hasMic = voice.availability === 'available';
  const isMicSecondary = length > 0 && !isListening;
  return (
    <>
      {!isOnline && (
        <Banner isAnnounced icon="cloud-offline-outline" message={t('conversation.offline')} />
      )}
      {journey && isOnline && length === 0 && !hasFailedMessage && (
        <QuickReplies journey={journey} chat={chat} isDisabled={isBlocked} />
      )}
      <VoiceStatus voice={voice} />
      <FieldError message={excessLength > 0 && t('fields.too_long', { count: excessLength })} />
      <View style={styles.row}>
        <AppTextInput
          label={t('conversation.input_label')}
          placeholder={t(hasMic ? 'conversation.write_or_speak' : 'conversation.write')}
          value={text}
          onChangeText={chat.typeText}
          multiline
          style={[styles.input, text === '' && fontScale <= 1 && styles.emptyInput]}
        />
        {hasMic && (
          <IconButton
            icon={isListening ? 'stop' : 'mic'}
            label={t(isListening ? 'voice.stop_dictation' : 'voice.start_dictation')}
            color={isMicSecondary ? colors.text : colors.textOnAccent}
            onPress={voice.toggleMic}
            style={[
              styles.button,
              isMicSecondary && styles.secondary,
              isListening && styles.listening,
            ]}
          />
        )}
        {(length > 0 || !hasMic) && (
          <IconButton
            icon="arrow-up"
            label={t('conversation.send')}
            color={colors.textOnAccent}
            isDisabled={isBlocked || length === 0 || excessLength > 0}
            onPress={chat.submitInput}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.button,
    maxHeight: 132,
    paddingHorizontal: 18,
    paddingTop: 14,
    paddingBottom: spacing.md,
    borderRadius: sizes.button / 2,
    backgroundColor: colors.input,
  },
  emptyInput: { height: sizes.button },
  button: { width: sizes.button, height: sizes.button, backgroundColor: colors.gold },
  secondary: { backgroundColor: colors.input },
  listening: { backgroundColor: colors.danger },
});

export default MessageComposer;
