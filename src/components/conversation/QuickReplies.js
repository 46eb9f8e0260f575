import { useTranslation } from 'react-i18next';
import { colors } from '../../utils/theme';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';

function listIntents(journey, pendingIntent) {
  if (pendingIntent) {
    return ['confirm', 'cancel'];
  }
  return journey.position === 0 ? ['roll', 'help'] : ['roll', 'explain', 'get_position', 'finish'];
}

/** Each chip sends its label, which the guide recognizes as that intent's command. */
function QuickReplies({ journey, chat, isDisabled }) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {listIntents(journey, chat.pendingIntent).map((intent) => {
        const text = t(`conversation.commands.${intent}`);
        return (
          <Chip
            key={intent}
            label={text}
            {...(intent === 'roll' && { icon: 'dice-outline', color: colors.gold })}
            isDisabled={isDisabled}
            onPress={() => chat.sendMessage({ text })}
          />
        );
      })}
    </ChipRow>
  );
}

export default QuickReplies;
