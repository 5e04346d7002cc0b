import { useNavigation } from '@react-navigation/native';
import { useSignedIn } from '../services/session/session.ts';

/** Goes back one screen, or to the first screen when there is none behind this one. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const signedIn = useSignedIn();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ index: 0, routes: [{ name: signedIn ? 'Tabs' : 'Welcome' }] });
  };
}
