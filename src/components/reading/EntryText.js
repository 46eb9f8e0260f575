import { useTranslation } from 'react-i18next';
import useSupportMessage from '../../hooks/useSupportMessage';
import { getEntryPrompt } from '../../utils/entryPrompts';
import AppText from '../common/AppText';
import SupportMessage from './SupportMessage';

/** The text of a roll that left the token off the board, or the support message in its place. */
function EntryText({ journey, move }) {
  const { t } = useTranslation();
  const supportMessage = useSupportMessage(journey);
  if (supportMessage) {
    return <SupportMessage text={supportMessage} />;
  }
  // A multiplayer move and a move cancelled by three sixes have no stored prompt.
  const text = move
    ? move.readingText || getEntryPrompt(journey, move.seq)
    : t('play.threshold_text');
  return <AppText variant="reading">{text}</AppText>;
}

export default EntryText;
