import { html, PREVIEW_SIZE, previewPath, type Html, type PreviewPicture } from '@hantar/core';

/** What a chat app shows for a link. It is cached and forwarded, so it holds nothing private. */
export interface Preview {
  title: string;
  description: string;
  picture: PreviewPicture;
}

export function previewTags({ title, description, picture }: Preview, publicUrl: string): Html {
  return html`<meta property="og:type" content="website" />
    <meta property="og:site_name" content="Hantar" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:image" content="${publicUrl + previewPath(picture)}" />
    <meta property="og:image:width" content="${PREVIEW_SIZE.width}" />
    <meta property="og:image:height" content="${PREVIEW_SIZE.height}" />
    <meta name="twitter:card" content="summary_large_image" />`;
}
