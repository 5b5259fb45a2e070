export function getThumbnailUrl(publicBaseUrl: string, thumbnailId: string): string {
  return `${publicBaseUrl}/thumbnails/${thumbnailId}`;
}
