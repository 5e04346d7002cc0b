export async function savePicture(name: string, pngBase64: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${pngBase64}`;
  link.download = name;
  link.click();
}
