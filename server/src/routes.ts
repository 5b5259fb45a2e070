import type { Route } from './http/route.ts';
import { statusRoutes } from './http/status-routes.ts';
import { accountRoutes } from './modules/accounts/routes.ts';
import { alertRoutes } from './modules/alerts/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { billingRoutes } from './modules/billing/routes.ts';
import { calendarRoutes } from './modules/calendar/routes.ts';
import { clientRoutes } from './modules/clients/routes.ts';
import { exportRoutes } from './modules/exports/routes.ts';
import { publicGalleryRoutes } from './modules/gallery/public-routes.ts';
import { galleryRoutes } from './modules/gallery/routes.ts';
import { healthCheckRoutes } from './modules/health-checks/routes.ts';
import { importRoutes } from './modules/imports/routes.ts';
import { linkRoutes } from './modules/links/routes.ts';
import { memberRoutes } from './modules/members/routes.ts';
import { pairingRoutes } from './modules/pairing/routes.ts';
import { renewalRoutes } from './modules/renewals/routes.ts';
import { studioRoutes } from './modules/studios/routes.ts';
import { thumbnailRoutes } from './modules/thumbnails/routes.ts';
import { tourRoutes } from './modules/tours/routes.ts';

export const routes: Route[] = [
  ...statusRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...studioRoutes,
  ...memberRoutes,
  ...billingRoutes,
  ...tourRoutes,
  ...renewalRoutes,
  ...clientRoutes,
  ...linkRoutes,
  ...thumbnailRoutes,
  ...healthCheckRoutes,
  ...alertRoutes,
  ...calendarRoutes,
  ...galleryRoutes,
  ...publicGalleryRoutes,
  ...importRoutes,
  ...exportRoutes,
  ...pairingRoutes,
];
