import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSettings } from '../../redux/slices/settingsSlice';
import { formatDate } from '../../utils/formatDate';
import { backdropColors } from '../../utils/theme';
import IconButton from '../common/IconButton';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import ReminderModal from '../modals/ReminderModal';

/** What Daily Practice shows with or without a journey: the date and the reminder. */
function DailyFrame({ today, children, ...screenProps }) {
  const { t, i18n } = useTranslation();
  const { reminderTime } = useSelector(selectSettings);
  const [isReminderOpen, setIsReminderOpen] = useState(false);
  return (
    <Screen
      backdropColor={backdropColors.daily}
      header={
        <ScreenHeader
          title={t('daily.title')}
          subtitle={formatDate(parseISO(today), 'weekdayDate', i18n.language)}
          action={
            <IconButton
              icon={reminderTime ? 'notifications' : 'notifications-outline'}
              label={t('reminder.title')}
              onPress={() => setIsReminderOpen(true)}
            />
          }
        />
      }
      {...screenProps}
    >
      {children}
      {isReminderOpen && <ReminderModal onHidden={() => setIsReminderOpen(false)} />}
    </Screen>
  );
}

export default DailyFrame;
