import { useColorScheme } from 'react-native';

export function useDarkScheme(): boolean {
  return useColorScheme() === 'dark';
}
