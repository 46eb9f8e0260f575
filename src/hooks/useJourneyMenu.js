import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { isJourneyEnded } from '../game/journey';
import { endJourney } from '../redux/thunks/journeyThunks';
import useAsyncAction from './useAsyncAction';
import useDialog from './useDialog';

/** Returns the function that opens the menu of a solo journey. */
export default function useJourneyMenu(journey) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showMenu, requestConfirmation } = useDialog();
  const { id: journeyId, boardId } = journey;

  async function confirmAndEnd(status, confirmation) {
    if (await requestConfirmation(confirmation)) {
      await dispatch(endJourney(journeyId, status));
      navigation.popTo('JourneySummary', { journeyId });
    }
  }

  const rewordAction = {
    label: t('play.reword'),
    icon: 'create-outline',
    onSelect: () => navigation.navigate('Reword', { journeyId }),
  };
  const readingActions = [
    {
      label: t('play.path_so_far'),
      icon: 'analytics-outline',
      onSelect: () => navigation.navigate('JourneySummary', { journeyId }, { pop: true }),
    },
    {
      label: t('play.all_squares'),
      icon: 'list-outline',
      onSelect: () => navigation.navigate('BoardGuide', { boardId }),
    },
    {
      label: t('how_to_play.title'),
      icon: 'help-circle-outline',
      onSelect: () => navigation.navigate('HowToPlay', { boardId }),
    },
  ];
  const endingActions = [
    {
      label: t('play.finish'),
      icon: 'checkmark-circle-outline',
      onSelect: () =>
        confirmAndEnd('completed', {
          title: t('play.finish_title'),
          message: t('play.finish_message'),
          confirmLabel: t('play.finish'),
        }),
    },
    {
      label: t('play.abandon'),
      icon: 'close-circle-outline',
      variant: 'danger',
      onSelect: () =>
        confirmAndEnd('abandoned', {
          title: t('play.abandon_title'),
          message: t('play.abandon_message'),
          confirmLabel: t('play.abandon'),
          isDestructive: true,
        }),
    },
  ];

  const [openMenu] = useAsyncAction(async () => {
    const actions = [
      ...(journey.status === 'awaiting_entry' ? [rewordAction] : []),
      ...readingActions,
      ...(isJourneyEnded(journey) ? [] : endingActions),
    ];
    await showMenu(t('play.menu'), actions);
  });
  return openMenu;
}
