import type { SavedTo } from './saved-to.ts';

export async function savePicture(name: string, pngBase64: string): Promise<SavedTo> {
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${pngBase64}`;
  link.download = name;
  link.click();
  return 'downloads';
}
