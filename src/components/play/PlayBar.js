import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import ButtonBar from '../common/ButtonBar';

/** Reflect, beside the screen's main button in `children`. */
function PlayBar({ onReflect, children }) {
  const { t } = useTranslation();
  const reflectButton = (
    <Button
      label={t('play.reflect')}
      icon="create-outline"
      variant="secondary"
      size="large"
      onPress={onReflect}
    />
  );
  return <ButtonBar secondary={reflectButton}>{children}</ButtonBar>;
}

export default PlayBar;
