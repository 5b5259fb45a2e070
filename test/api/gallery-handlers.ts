import { applyGalleryOrder } from '@/features/gallery/gallery-tours';
import type { Gallery } from '@/features/gallery/queries';

import type { FakeServer } from './fake-server';

declare module './fake-server' {
  interface FakeState {
    gallery: Gallery;
  }
}

export function buildGallery(overrides: Partial<Gallery> = {}): Gallery {
  return {
    galleryPublished: false,
    galleryHeadline: '',
    accentHex: '#274b46',
    accentTextHex: '#ffffff',
    galleryUrl: 'https://panokeep.example/g/north-lens',
    ...overrides,
  };
}

export function registerHandlers(server: FakeServer): void {
  const { state } = server;
  state.gallery = buildGallery();

  server.on('get', '/gallery', () => state.gallery);
  server.on('patch', '/gallery', ({ body }) => Object.assign(state.gallery, body));
  server.on('put', '/gallery/order', ({ body }) => {
    state.tours = applyGalleryOrder(state.tours, body.tourIds);
  });
  server.on('get', '/gallery/qr-code', () => ({ svg: '<svg viewBox="0 0 1 1"></svg>' }));
}
