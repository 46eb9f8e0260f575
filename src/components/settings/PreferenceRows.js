import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import useBoard from '../../hooks/useBoard';
import useLanguage from '../../hooks/useLanguage';
import { selectDisplayName } from '../../redux/slices/accountSlice';
import { selectSettings, settingsChanged } from '../../redux/slices/settingsSlice';
import { selectCurrentBoardId } from '../../redux/slices/unlocksSlice';
import { formatDate, parseTimeOfDay } from '../../utils/formatDate';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import SwitchRow from '../common/SwitchRow';
import ReminderModal from '../modals/ReminderModal';

function PreferenceRows() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const language = useLanguage();
  const { boardText } = useBoard(useSelector(selectCurrentBoardId));
  const displayName = useSelector(selectDisplayName);
  const { isVoiceEnabled, isStreakVisible, reminderTime } = useSelector(selectSettings);
  const [isReminderOpen, setIsReminderOpen] = useState(false);
  return (
    <ListCard>
      <ListRow
        icon="language-outline"
        title={t('settings.language')}
        subtitle={language.nativeName}
        onPress={() => navigation.navigate('Language')}
      />
      <ListRow
        icon="grid-outline"
        title={t('settings.default_board')}
        subtitle={boardText.title}
        onPress={() => navigation.navigate('BoardLibrary')}
      />
      <ListRow
        icon="person-circle-outline"
        title={t('settings.display_name')}
        subtitle={displayName || t('settings.not_set')}
        onPress={() => navigation.navigate('DisplayName')}
      />
      <ListRow
        icon="notifications-outline"
        title={t('reminder.title')}
        subtitle={
          reminderTime
            ? formatDate(parseTimeOfDay(reminderTime), 'time', language.code)
            : t('reminder.off')
        }
        onPress={() => setIsReminderOpen(true)}
      />
      <SwitchRow
        icon="mic-outline"
        title={t('settings.voice')}
        subtitle={t('settings.voice_hint')}
        isOn={isVoiceEnabled}
        onChange={(isOn) => dispatch(settingsChanged({ isVoiceEnabled: isOn }))}
      />
      <SwitchRow
        icon="flame-outline"
        title={t('settings.show_streak')}
        isOn={isStreakVisible}
        onChange={(isOn) => dispatch(settingsChanged({ isStreakVisible: isOn }))}
      />
      {isReminderOpen && <ReminderModal onHidden={() => setIsReminderOpen(false)} />}
    </ListCard>
  );
}

export default PreferenceRows;
