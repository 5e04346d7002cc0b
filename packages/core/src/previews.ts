/** The pictures that chat apps show for our links. `npm run draw:previews` draws them. */
export type PreviewPicture = 'invitation' | 'calculator' | 'delivery';

export const PREVIEW_SIZE = { width: 1200, height: 630 };

export function previewPath(picture: PreviewPicture): string {
  return `/previews/${picture}.png`;
}
