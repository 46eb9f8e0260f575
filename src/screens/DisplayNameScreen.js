import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/common/Button';
import PageHeading from '../components/common/PageHeading';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import TextField from '../components/common/TextField';
import { TEXT_LIMITS } from '../game/text';
import useGoBack from '../hooks/useGoBack';
import { selectDisplayName } from '../redux/slices/accountSlice';
import { changeDisplayName } from '../redux/thunks/settingsThunks';

const OPTIONAL_NAME_LIMIT = { ...TEXT_LIMITS.playerName, min: 0 };

function DisplayNameScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const displayName = useSelector(selectDisplayName);
  const { control, handleSubmit } = useForm({ defaultValues: { displayName } });

  const submitName = handleSubmit((values) => {
    dispatch(changeDisplayName(values.displayName));
    goBack();
  });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label={t('common.save')} onPress={submitName} />}
    >
      <PageHeading title={t('settings.display_name')} subtitle={t('settings.display_name_hint')} />
      <TextField
        control={control}
        name="displayName"
        label={t('settings.display_name')}
        limit={OPTIONAL_NAME_LIMIT}
        autoComplete="given-name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
    </Screen>
  );
}

export default DisplayNameScreen;
