import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { chapterRoutes } from './chapter-routes.ts';
import { itemRoutes } from './item-routes.ts';
import { materialRoutes } from './material-routes.ts';

export function authoringRoutes(api: Api, services: Services): void {
  for (const addRoutes of [chapterRoutes, itemRoutes, materialRoutes]) addRoutes(api, services);
}
