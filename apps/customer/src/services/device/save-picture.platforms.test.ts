import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { photos } from '../../../testing/photos.js';
import { savePicture } from './save-picture.ts';

const PICTURE = 'iVBORw0KGgo=';
const runOn = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

beforeEach(() => Object.assign(photos, { saved: [], willAllow: true, isAllowed: false }));

test('a picture goes straight to the photos, as often as it is saved', async () => {
  runOn(29);
  expect(await savePicture('code.png', PICTURE)).toBe('photos');
  expect(await savePicture('code.png', PICTURE)).toBe('photos');
  expect(photos.saved).toHaveLength(2);
  expect(await new File(photos.saved[1]).base64()).toBe(PICTURE);
});

test('a refusal is reported, and Android 11 is not asked', async () => {
  photos.willAllow = false;
  runOn(29);
  expect(await savePicture('code.png', PICTURE)).toBe('refused');
  expect(photos.saved).toEqual([]);
  runOn(30);
  expect(await savePicture('code.png', PICTURE)).toBe(Platform.OS === 'ios' ? 'refused' : 'photos');
});
