import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../components/common/Button';
import ListCard from '../components/common/ListCard';
import PageHeading from '../components/common/PageHeading';
import RadioRow from '../components/common/RadioRow';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import SectionLabel from '../components/common/SectionLabel';
import IntentionFields from '../components/intention/IntentionFields';
import useBoard from '../hooks/useBoard';
import useFieldScroll from '../hooks/useFieldScroll';
import useJourneyStart from '../hooks/useJourneyStart';
import { selectCurrentBoardId } from '../redux/slices/unlocksSlice';

const MODE_ICONS = { full: 'compass-outline', daily: 'flame-outline', companion: 'dice-outline' };

function IntentionScreen({ route }) {
  const { t } = useTranslation();
  const boardId = useSelector(selectCurrentBoardId);
  const { boardText, boardTheme } = useBoard(boardId);
  const [mode, setMode] = useState(route.params?.mode ?? 'full');
  const { control, isDraftRestored, beginJourney, isStarting } = useJourneyStart(boardId, mode);
  const { screenProps, onFieldLayout } = useFieldScroll();
  return (
    <Screen
      backdropColor={boardTheme.backdrop}
      header={<ScreenHeader />}
      footer={<Button label={t('intention.begin')} isLoading={isStarting} onPress={beginJourney} />}
      {...screenProps}
    >
      <PageHeading
        overline={boardText.title}
        title={t('intention.title')}
        subtitle={t(isDraftRestored ? 'intention.draft_restored' : 'intention.subtitle')}
      />
      <IntentionFields control={control} onLayout={onFieldLayout} />
      <SectionLabel>{t('intention.mode_label')}</SectionLabel>
      <ListCard role="radiogroup" aria-label={t('intention.mode_label')}>
        {Object.entries(MODE_ICONS).map(([option, icon]) => (
          <RadioRow
            key={option}
            icon={icon}
            title={t(`intention.modes.${option}`)}
            subtitle={t(`intention.modes.${option}_hint`)}
            isSelected={option === mode}
            onPress={() => setMode(option)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

export default IntentionScreen;
