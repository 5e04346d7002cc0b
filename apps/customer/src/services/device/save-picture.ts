import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import type { SavedTo } from './saved-to.ts';

/** From here on, any app may add a picture. */
const ANDROID_11 = 30;
const WRITE_ONLY = true;

async function mayAddPhotos(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11) return true;
  return (await requestPermissionsAsync(WRITE_ONLY)).granted;
}

export async function savePicture(name: string, pngBase64: string): Promise<SavedTo> {
  if (!(await mayAddPhotos())) return 'refused';
  const file = new File(Paths.cache, name);
  file.write(pngBase64, { encoding: 'base64' });
  await Asset.create(file.uri);
  return 'photos';
}
