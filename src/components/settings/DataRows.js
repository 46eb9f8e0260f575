import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';
import useAsyncAction from '../../hooks/useAsyncAction';
import useDialog from '../../hooks/useDialog';
import { toastShown } from '../../redux/slices/toastsSlice';
import { exportJournal } from '../../redux/thunks/exportThunks';
import { restorePurchases } from '../../redux/thunks/purchaseThunks';
import { colors } from '../../utils/theme';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';

const RESTORE_TONES = {
  restored: 'success',
  nothing_to_restore: 'info',
  pending: 'info',
  refused: 'danger',
};

function DataRows() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showDialog } = useDialog();
  const [startExport, isExporting] = useAsyncAction((formatName) =>
    dispatch(exportJournal(formatName)),
  );

  async function chooseExportFormat() {
    const formatName = await showDialog({
      title: t('export.title'),
      message: t('export.message'),
      actions: [
        { id: 'markdown', label: t('export.markdown'), icon: 'document-text-outline' },
        { id: 'json', label: t('export.json'), icon: 'code-slash', variant: 'secondary' },
      ],
    });
    if (formatName) {
      await startExport(formatName);
    }
  }

  const [startRestore, isRestoring] = useAsyncAction(
    async () => {
      const result = await dispatch(restorePurchases());
      dispatch(toastShown({ messageKey: `unlock.${result}`, tone: RESTORE_TONES[result] }));
    },
    () => dispatch(toastShown({ messageKey: 'unlock.store_error', tone: 'danger' })),
  );

  const spinner = <ActivityIndicator color={colors.gold} />;
  return (
    <ListCard>
      <ListRow
        icon="download-outline"
        title={t('export.title')}
        trailing={isExporting && spinner}
        onPress={chooseExportFormat}
      />
      <ListRow
        icon="bag-check-outline"
        title={t('unlock.restore')}
        trailing={isRestoring && spinner}
        onPress={startRestore}
      />
      <ListRow
        icon="shield-outline"
        title={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </ListCard>
  );
}

export default DataRows;
