import { useTranslation } from 'react-i18next';
import useServices from '../../hooks/useServices';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

function FatalError({ messageKey }) {
  const { t } = useTranslation();
  const { lifecycle } = useServices();
  return (
    <Screen>
      <EmptyState icon="alert" title={t('errors.fatal_title')} message={t(messageKey)}>
        <Button label={t('errors.restart')} icon="refresh" onPress={lifecycle.reloadApp} />
      </EmptyState>
    </Screen>
  );
}

export default FatalError;
