import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PageFrame } from './components/layout/PageFrame/index.js';
import { PageGuard } from './components/layout/PageGuard/index.js';
import { TabBar } from './components/layout/TabBar/index.js';
import { RecordingStrip } from './components/tracking/RecordingStrip/index.js';
import { colors } from './constants/theme.js';
import { Article } from './pages/Article/index.js';
import { Articles } from './pages/Articles/index.js';
import { Cautions } from './pages/Cautions/index.js';
import { DeleteAccount } from './pages/DeleteAccount/index.js';
import { EditArticle } from './pages/EditArticle/index.js';
import { EditGoal } from './pages/EditGoal/index.js';
import { EditProfile } from './pages/EditProfile/index.js';
import { Exercise } from './pages/Exercise/index.js';
import { ExerciseDetail } from './pages/ExerciseDetail/index.js';
import { FirstSync } from './pages/FirstSync/index.js';
import { ForgotPassword } from './pages/ForgotPassword/index.js';
import { HealthData } from './pages/HealthData/index.js';
import { HealthEntry } from './pages/HealthEntry/index.js';
import { HelpCountry } from './pages/HelpCountry/index.js';
import { History } from './pages/History/index.js';
import { HistoryDetail } from './pages/HistoryDetail/index.js';
import { Home } from './pages/Home/index.js';
import { Learn } from './pages/Learn/index.js';
import { Mood } from './pages/Mood/index.js';
import { MoodAnswers } from './pages/MoodAnswers/index.js';
import { MoodCheck } from './pages/MoodCheck/index.js';
import { MoodGuide } from './pages/MoodGuide/index.js';
import { MoodIntro } from './pages/MoodIntro/index.js';
import { MoodResult } from './pages/MoodResult/index.js';
import { MoodSupport } from './pages/MoodSupport/index.js';
import { Nutrition } from './pages/Nutrition/index.js';
import { Onboarding } from './pages/Onboarding/index.js';
import { Privacy } from './pages/Privacy/index.js';
import { Profile } from './pages/Profile/index.js';
import { Requests } from './pages/Requests/index.js';
import { ResetPassword } from './pages/ResetPassword/index.js';
import { SignIn } from './pages/SignIn/index.js';
import { SignUp } from './pages/SignUp/index.js';
import { Sources } from './pages/Sources/index.js';
import { StartFailure } from './pages/StartFailure/index.js';
import { Track } from './pages/Track/index.js';
import { Verify } from './pages/Verify/index.js';
import { Welcome } from './pages/Welcome/index.js';
import { useStage } from './stores/account.js';

const TABS = {
  Home: { page: Home, icon: 'home-variant' },
  Exercise: { page: Exercise, icon: 'heart-pulse' },
  Track: { page: Track, icon: 'walk', isCentre: true },
  Nutrition: { page: Nutrition, icon: 'food-apple' },
  Mood: { page: Mood, icon: 'head-heart' },
};

/** The pages of each stage of signing in. A stage opens on its first. */
const PAGES = {
  failed: { StartFailure },
  guest: { Welcome, SignIn, SignUp, Verify, ForgotPassword, ResetPassword },
  syncing: { FirstSync },
  onboarding: { Onboarding },
  ready: {
    Tabs,
    ExerciseDetail,
    Cautions,
    Sources,
    History,
    HistoryDetail,
    HealthData,
    HealthEntry,
    EditGoal,
    MoodIntro,
    MoodCheck,
    MoodSupport,
    HelpCountry,
    MoodResult,
    MoodGuide,
    MoodAnswers,
    Learn,
    Article,
    Profile,
    EditProfile,
    Privacy,
    DeleteAccount,
    Requests,
    Articles,
    EditArticle,
  },
};

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const OWN_HEADERS = { headerShown: false };

const pageLayout = ({ children }) => <PageFrame>{children}</PageFrame>;

const tabLayout = ({ route, children }) => (
  <>
    {route.name !== 'Track' && <RecordingStrip />}
    <PageGuard>{children}</PageGuard>
  </>
);

function Tabs() {
  return (
    <Tab.Navigator screenOptions={OWN_HEADERS} screenLayout={tabLayout} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TABS).map(([name, { page, ...tab }]) => (
        <Tab.Screen key={name} name={name} component={page} options={{ tab }} />
      ))}
    </Tab.Navigator>
  );
}

export function Routes({ onReady }) {
  const stage = useStage();
  if (stage === 'starting') return null;
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }} onReady={onReady}>
      <Stack.Navigator screenOptions={OWN_HEADERS} screenLayout={pageLayout}>
        {Object.entries(PAGES[stage]).map(([name, page]) => (
          <Stack.Screen key={name} name={name} component={page} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
