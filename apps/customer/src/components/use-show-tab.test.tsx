import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useShowTab } from './use-show-tab.ts';

const Stack = createNativeStackNavigator();
const Blank = () => null;

function Tracking() {
  const showTab = useShowTab();
  return <Text onPress={() => showTab('Rewards')}>See rewards</Text>;
}

test('showing a tab goes back to the tabs, and stacks no second set', () => {
  const container = createNavigationContainerRef();
  const routes = [{ name: 'Tabs' }, { name: 'Tracking' }];
  render(
    <NavigationContainer ref={container} initialState={{ routes }}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={Blank} />
        <Stack.Screen name="Tracking" component={Tracking} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  fireEvent.press(screen.getByText('See rewards'));
  expect(container.getRootState().routes).toMatchObject([
    { name: 'Tabs', params: { screen: 'Rewards' } },
  ]);
});
