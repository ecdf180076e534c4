import type { Api } from './http/api.ts';
import { healthRoutes } from './operations/health-routes.ts';
import type { Services } from './services.ts';

/** Each subject's routes. */
export const ROUTES: ((api: Api, services: Services) => void)[] = [healthRoutes];
