import type { ImageCandidate } from './types';
import { toHttpsUrl } from '../parsing/recipeLink';

/** Matches "-500x375.jpg", "?resize=480%2C270", "?w=300" and "/w_300,h_200/". */
const URL_WIDTH_PATTERN =
  /\b(?:w|width|resize|fit)[=_:](\d{2,4})|[-_/](\d{2,4})x\d{2,4}(?![a-z\d])/i;
/** A URL that states no size is usually the original upload. */
const ASSUMED_WIDTH = 1200;
const MAX_IMAGE_COUNT = 50;
const MAX_THUMBNAIL_WIDTH = 400;
const OPEN_GRAPH_IMAGE_PATTERN = /<meta\b[^<>]{0,1000}?["']og:image["'][^<>]{0,1000}>/i;

function rankImages(images: ImageCandidate[], pageUrl: string): Required<ImageCandidate>[] {
  return images
    .slice(0, MAX_IMAGE_COUNT)
    .flatMap(image => {
      const reference = image.url.trim().replace(/&(?:amp|#0?38);/g, '&');
      const url = reference && toHttpsUrl(reference, pageUrl);
      if (!url) {
        return [];
      }
      const [, parameterWidth, fileNameWidth] = URL_WIDTH_PATTERN.exec(url) ?? [];
      return {
        url,
        width: image.width ?? Number(parameterWidth ?? fileNameWidth ?? ASSUMED_WIDTH),
      };
    })
    .sort((first, second) => second.width - first.width);
}

function findOpenGraphImages(html: string): ImageCandidate[] {
  const url = OPEN_GRAPH_IMAGE_PATTERN.exec(html)?.[0].match(/content=(["'])(.+?)\1/i)?.[2];
  return url ? [{ url }] : [];
}

/** Returns the widest of `images`, or the page's Open Graph image if they are all thumbnails. */
export function selectImageUrl(
  images: ImageCandidate[],
  html: string,
  pageUrl: string
): string | null {
  const [widestImage] = rankImages(images, pageUrl);
  if (widestImage && widestImage.width > MAX_THUMBNAIL_WIDTH) {
    return widestImage.url;
  }
  return (
    rankImages([...(widestImage ? [widestImage] : []), ...findOpenGraphImages(html)], pageUrl)[0]
      ?.url ?? null
  );
}
