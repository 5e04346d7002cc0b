import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { ChosenFile } from './chosen-file.ts';

/** Offers every file, because phones disagree on a CSV's type and grey out what does not match. */
export async function chooseFile(): Promise<ChosenFile | undefined> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { name: asset.name, bytes: file.size, base64: () => file.base64() };
}

/** Whether a file is being dragged over the app, which happens only in a browser. */
export function useFileDrop(_onDrop: (file: ChosenFile) => void): boolean {
  return false;
}
