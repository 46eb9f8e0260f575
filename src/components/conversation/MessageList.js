import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { findUnansweredMessage } from '../../game/conversation';
import { colors, spacing } from '../../utils/theme';
import Banner from '../common/Banner';
import Icon from '../common/Icon';
import LotusFrame from '../common/LotusFrame';
import TextLink from '../common/TextLink';
import MessageBubble, { guideBubbleStyle } from './MessageBubble';
import PulsingDots from './PulsingDots';

function ReplyStatus({ chat }) {
  const { t } = useTranslation();
  if (chat.isReplying) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('conversation.replying')}
        style={guideBubbleStyle}
      >
        <PulsingDots color={colors.textSecondary} />
      </View>
    );
  }
  if (!chat.errorKey && !findUnansweredMessage(chat.messages)) {
    return null;
  }
  return (
    <Banner
      isAnnounced
      icon="alert-circle-outline"
      color={colors.danger}
      message={t(chat.errorKey ?? 'conversation.unanswered')}
    >
      <TextLink label={t('common.retry')} onPress={chat.retryReply} />
    </Banner>
  );
}

/** The list is inverted, so it opens at the newest message and renders only those in view. */
function MessageList({ boardId, moves = [], chat }) {
  const { t } = useTranslation();
  const newestFirst = useMemo(() => [...chat.messages].reverse(), [chat.messages]);
  const findMove = ({ moveId }) => (moveId ? moves.findLast(({ id }) => id === moveId) : undefined);
  const listRef = useRef(null);
  const listHeightRef = useRef(Infinity);

  // A reply taller than the list would otherwise be shown from its end.
  function scrollToMessageStart({ nativeEvent }) {
    const offset = nativeEvent.layout.height + spacing.xxl - listHeightRef.current;
    listRef.current?.scrollToOffset({ offset: Math.max(offset, 0), animated: false });
  }

  function renderMessage({ item, index }) {
    return (
      <View onLayout={index === 0 ? scrollToMessageStart : undefined}>
        <MessageBubble boardId={boardId} message={item} move={findMove(item)} />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      onLayout={({ nativeEvent }) => {
        listHeightRef.current = nativeEvent.layout.height;
      }}
      inverted
      data={newestFirst}
      renderItem={renderMessage}
      ListHeaderComponent={<ReplyStatus chat={chat} />}
      ListFooterComponent={
        <>
          <View style={styles.emblem}>
            <LotusFrame size={168} color={colors.violet}>
              <Icon name="chatbubbles-outline" size={30} color={colors.violet} />
            </LotusFrame>
          </View>
          <MessageBubble message={{ role: 'guide', text: t('conversation.opening') }} />
        </>
      }
      ListFooterComponentStyle={styles.opening}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  opening: { flexGrow: 1 },
  emblem: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xl },
});

export default MessageList;
