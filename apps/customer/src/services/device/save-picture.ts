import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet, which saves to Photos or hands over to another app with no permission. */
export async function savePicture(name: string, pngBase64: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(pngBase64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
