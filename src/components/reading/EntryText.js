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
  const text = move ? getEntryPrompt(journey, move) : t('play.threshold_text');
  return <AppText variant="reading">{text}</AppText>;
}

export default EntryText;
