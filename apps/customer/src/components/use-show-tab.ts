import { useNavigation } from '@react-navigation/native';
import type { TabRoutes } from '../app/routes.ts';

/** Goes back to the tabs. A plain `navigate` would stack a second set of them on top. */
export function useShowTab(): (tab: keyof TabRoutes) => void {
  const navigation = useNavigation();
  return (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
}
