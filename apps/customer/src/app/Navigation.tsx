import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type DocumentTitleOptions,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useMemo, type ComponentType, type ReactElement } from 'react';
import { STACK_OPTIONS } from '../components/stack-options.ts';
import { awaitedCode } from '../features/auth/visitor.ts';
import { useEnding } from '../services/data/endings.ts';
import { takeDestination } from '../services/session/after-sign-in.ts';
import { useSession } from '../services/session/session.ts';
import { useTheme, type Theme } from '../theme/index.ts';
import { guardScreen } from './CrashBoundary.tsx';
import { linkingFor, signInStack, stackFor } from './links.ts';
import { Overlays } from './Overlays.tsx';
import type { Routes } from './routes.ts';
import { screenNames, screens, type Audience } from './screens.ts';

const Stack = createNativeStackNavigator<Routes>();

const DOCUMENT_TITLE: DocumentTitleOptions = {
  formatter: (options) => (options?.title ? `${options.title} · Hantar` : 'Hantar'),
};

function navigationThemeOf({ colors, dark }: Theme): NavigationTheme {
  const base = dark ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: colors.page, card: colors.page } };
}

function screensFor(audience: Audience): ReactElement[] {
  return screenNames
    .filter((name) => screens[name].audience === audience)
    .map((name) => (
      <Stack.Screen
        key={name}
        name={name}
        // The table's own type has already matched each component to its route.
        component={screens[name].component as ComponentType}
        options={{ title: screens[name].title }}
      />
    ));
}

export function Navigation(): ReactElement {
  const theme = useTheme();
  const container = useNavigationContainerRef<Routes>();
  const userId = useSession((session) => session.userId);
  const expired = useSession((session) => session.expired);
  const isDeleted = useEnding() === 'deleted';
  const signedIn = userId !== null;
  const linking = useMemo(() => linkingFor(signedIn), [signedIn]);
  const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme]);

  useEffect(() => {
    const path = userId === null ? undefined : takeDestination();
    if (path !== undefined && container.isReady()) container.resetRoot(stackFor(path, true));
  }, [container, userId]);

  useEffect(() => {
    if (!expired || !container.isReady()) return;
    container.resetRoot(isDeleted ? stackFor('/', false) : signInStack());
  }, [container, expired, isDeleted]);

  /** A start that no link directs goes back to the code that the visitor was entering. */
  function begin(): void {
    const code = container.getCurrentRoute()?.name === 'Welcome' && awaitedCode();
    if (code) {
      const names = ['Welcome', code.newcomer ? 'SignUp' : 'SignIn', 'EnterCode'];
      container.resetRoot({ routes: names.map((name) => ({ name })) });
    }
    hideSplash();
  }

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      theme={navigationTheme}
      documentTitle={DOCUMENT_TITLE}
      onReady={begin}
    >
      <Stack.Navigator screenLayout={guardScreen} screenOptions={STACK_OPTIONS}>
        {/* The key drops every open screen, public ones too, when the user changes. */}
        <Stack.Group navigationKey={userId ?? 'visitor'}>
          {screensFor(signedIn ? 'signedIn' : 'signedOut')}
          {screensFor('anyone')}
        </Stack.Group>
      </Stack.Navigator>
      {signedIn && <Overlays key={userId} />}
    </NavigationContainer>
  );
}
