import { accountRoutes } from './accounts/account-routes.ts';
import { authRoutes } from './accounts/auth-routes.ts';
import { authoringRoutes } from './authoring/routes.ts';
import { billingRoutes } from './billing/routes.ts';
import { catalogueRoutes } from './catalogue/routes.ts';
import type { Api } from './http/api.ts';
import { openApiRoutes } from './http/openapi.ts';
import { healthRoutes } from './operations/health-routes.ts';
import { reportRoutes } from './reports/routes.ts';
import type { Services } from './services.ts';
import { syncRoutes } from './sync/routes.ts';
import { tutorRoutes } from './tutor/routes.ts';

/** Each subject's routes. */
export const ROUTES: ((api: Api, services: Services) => void)[] = [
  healthRoutes,
  openApiRoutes,
  authRoutes,
  accountRoutes,
  catalogueRoutes,
  syncRoutes,
  billingRoutes,
  tutorRoutes,
  reportRoutes,
  authoringRoutes,
];
