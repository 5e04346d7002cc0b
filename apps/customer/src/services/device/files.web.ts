import { getDocumentAsync } from 'expo-document-picker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ChosenFile } from './chosen-file.ts';

function chosen(file: File): ChosenFile {
  const base64 = (): Promise<string> =>
    new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(file);
    });
  return { name: file.name, bytes: file.size, base64 };
}

export async function chooseFile(): Promise<ChosenFile | undefined> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  return asset?.file && chosen(asset.file);
}

export function useFileDrop(onDrop: (file: ChosenFile) => void): boolean {
  const [isOver, setOver] = useState(false);
  const follow = useEffectEvent((event: DragEvent) => {
    // Dragged text is left to the field that it lands in.
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    setOver(event.type === 'dragover' || event.relatedTarget !== null);
    const file = event.dataTransfer.files[0];
    if (event.type === 'drop' && file) onDrop(chosen(file));
  });
  useEffect(() => {
    const listening = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, (event) => follow(event), { signal: listening.signal });
    }
    return () => listening.abort();
  }, []);
  return isOver;
}
