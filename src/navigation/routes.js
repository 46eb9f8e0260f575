import BoardGuideScreen from '../screens/BoardGuideScreen';
import BoardLibraryScreen from '../screens/BoardLibraryScreen';
import BoardPlayScreen from '../screens/BoardPlayScreen';
import CardDrawScreen from '../screens/CardDrawScreen';
import ConversationScreen from '../screens/ConversationScreen';
import DailyPracticeScreen from '../screens/DailyPracticeScreen';
import DeleteDataScreen from '../screens/DeleteDataScreen';
import DisplayNameScreen from '../screens/DisplayNameScreen';
import EmailCodeScreen from '../screens/EmailCodeScreen';
import EmailScreen from '../screens/EmailScreen';
import HomeScreen from '../screens/HomeScreen';
import HowToPlayScreen from '../screens/HowToPlayScreen';
import InsightsScreen from '../screens/InsightsScreen';
import IntentionScreen from '../screens/IntentionScreen';
import JournalScreen from '../screens/JournalScreen';
import JourneySummaryScreen from '../screens/JourneySummaryScreen';
import LanguageScreen from '../screens/LanguageScreen';
import LobbyQuestionScreen from '../screens/LobbyQuestionScreen';
import MultiplayerScreen from '../screens/MultiplayerScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import ReflectionScreen from '../screens/ReflectionScreen';
import RewordScreen from '../screens/RewordScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SignInScreen from '../screens/SignInScreen';

export const ONBOARDING_ROUTES = { Onboarding: OnboardingScreen };

/** Routes that exist both before and after sign-in. */
export const ACCOUNT_ROUTES = {
  SignIn: SignInScreen,
  Email: EmailScreen,
  EmailCode: EmailCodeScreen,
  Language: LanguageScreen,
  Privacy: PrivacyScreen,
};

export const SIGNED_IN_ROUTES = {
  Home: HomeScreen,
  BoardGuide: BoardGuideScreen,
  BoardLibrary: BoardLibraryScreen,
  BoardPlay: BoardPlayScreen,
  CardDraw: CardDrawScreen,
  Conversation: ConversationScreen,
  DailyPractice: DailyPracticeScreen,
  DeleteData: DeleteDataScreen,
  DisplayName: DisplayNameScreen,
  HowToPlay: HowToPlayScreen,
  Insights: InsightsScreen,
  Intention: IntentionScreen,
  Journal: JournalScreen,
  JourneySummary: JourneySummaryScreen,
  LobbyQuestion: LobbyQuestionScreen,
  Multiplayer: MultiplayerScreen,
  Reflection: ReflectionScreen,
  Reword: RewordScreen,
  Settings: SettingsScreen,
};
