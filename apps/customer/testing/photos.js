// Takes the place of expo-media-library.

import { Platform } from 'react-native';

export const photos = { saved: [], willAllow: true, isAllowed: false };

export async function requestPermissionsAsync(writeOnly) {
  if (!writeOnly) throw new Error('The manifest does not let the app read photos.');
  photos.isAllowed = photos.willAllow;
  return { granted: photos.isAllowed };
}

export const Asset = {
  async create(uri) {
    const needsPermission = Platform.OS === 'ios' || Platform.Version < 30;
    if (needsPermission && !photos.isAllowed) throw new Error('Adding photos is not allowed.');
    if (!/^file:.*\.\w+$/.test(uri)) throw new Error(`${uri} is not a file with an extension.`);
    photos.saved.push(uri);
  },
};
