import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../components/common/AppText';
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import PageHeading from '../components/common/PageHeading';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import TextField from '../components/common/TextField';
import { foldText } from '../game/text';
import useAsyncAction from '../hooks/useAsyncAction';
import { selectIsOnline } from '../redux/slices/syncSlice';
import { deleteAccount } from '../redux/thunks/signOutThunks';

function DeleteDataScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const { control } = useForm({ defaultValues: { confirmation: '' } });
  const confirmation = useWatch({ control, name: 'confirmation' });
  const [startDeletion, isDeleting] = useAsyncAction(() => dispatch(deleteAccount()));
  const word = t('deletion.confirmation_word');
  const instruction = t('deletion.instruction', { word });
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('deletion.confirm')}
          icon="trash-outline"
          variant="danger"
          isLoading={isDeleting}
          isDisabled={foldText(confirmation) !== foldText(word)}
          onPress={startDeletion}
        />
      }
    >
      <PageHeading title={t('deletion.title')} subtitle={t('deletion.explanation')} />
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('deletion.offline')} />}
      <AppText variant="label">{instruction}</AppText>
      <TextField
        control={control}
        name="confirmation"
        label={instruction}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}

export default DeleteDataScreen;
