import { useTranslation } from 'react-i18next';
import ButtonBar from '../common/ButtonBar';

/** Reflect, beside the screen's main button in `children`. */
function PlayBar({ onReflect, children }) {
  const { t } = useTranslation();
  const reflectProps = {
    label: t('play.reflect'),
    icon: 'create-outline',
    size: 'large',
    onPress: onReflect,
  };
  return <ButtonBar secondary={reflectProps}>{children}</ButtonBar>;
}

export default PlayBar;
