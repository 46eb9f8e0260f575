import { useTranslation } from 'react-i18next';
import useJourneyMenu from '../../hooks/useJourneyMenu';
import IconButton from '../common/IconButton';

function JourneyMenuButton({ journey }) {
  const { t } = useTranslation();
  const openMenu = useJourneyMenu(journey);
  return <IconButton icon="ellipsis-horizontal" label={t('play.menu')} onPress={openMenu} />;
}

export default JourneyMenuButton;
