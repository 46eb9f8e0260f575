import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import useAsyncAction from '../../hooks/useAsyncAction';
import useServices from '../../hooks/useServices';
import { selectSettings, settingsChanged } from '../../redux/slices/settingsSlice';
import { colors } from '../../utils/theme';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import ListCard from '../common/ListCard';
import SwitchRow from '../common/SwitchRow';
import TextLink from '../common/TextLink';
import ReminderTimePicker from '../daily/ReminderTimePicker';
import SheetModal from './SheetModal';

const DEFAULT_REMINDER_TIME = '08:00';

function ReminderModal({ onHidden }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { reminders } = useServices();
  const { reminderTime } = useSelector(selectSettings);
  const [isVisible, setIsVisible] = useState(true);
  const [isDenied, setIsDenied] = useState(false);
  const setReminderTime = (time) => dispatch(settingsChanged({ reminderTime: time }));

  const [toggleReminder] = useAsyncAction(async (isOn) => {
    const isGranted = isOn && (await reminders.requestPermission(t('daily.title')));
    setIsDenied(isOn && !isGranted);
    setReminderTime(isGranted ? DEFAULT_REMINDER_TIME : null);
  });

  return (
    <SheetModal
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
      heading={
        <AppText role="heading" variant="title">
          {t('reminder.title')}
        </AppText>
      }
    >
      <AppText color={colors.textSecondary}>{t('reminder.explanation')}</AppText>
      <ListCard>
        <SwitchRow
          icon="notifications-outline"
          title={t('reminder.switch')}
          isOn={reminderTime !== null}
          onChange={toggleReminder}
        />
      </ListCard>
      {reminderTime && <ReminderTimePicker time={reminderTime} onChange={setReminderTime} />}
      {isDenied && (
        <Banner
          isAnnounced
          icon="notifications-off-outline"
          color={colors.streak}
          message={t('reminder.denied')}
        >
          <TextLink
            label={t('common.open_system_settings')}
            onPress={reminders.openSystemSettings}
          />
        </Banner>
      )}
    </SheetModal>
  );
}

export default ReminderModal;
