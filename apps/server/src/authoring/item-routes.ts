import {
  idParamsSchema as params,
  itemEditSchema,
  itemPublicationSchema,
  itemQuerySchema,
  moveSchema,
  offerSchema,
  reviewSchema,
  revisionSchema,
} from '@cahier/core/api/authoring';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { deleteItem, moveItem, publishItem, reviewItem, saveItem, settleItemOffer, unpublishItem } from './items.ts';
import { findItem, listItems, listVersions } from './records.ts';
import { forAuthors } from './route-options.ts';

export function itemRoutes(api: Api, services: Services): void {
  api.get('/authoring/items', forAuthors('List or search items', { querystring: itemQuerySchema }), (request) =>
    listItems(services.db, request.query),
  );

  api.get('/authoring/items/:id', forAuthors('An item’s draft', { params }), (request) =>
    findItem(services.db, request.params.id),
  );

  api.get('/authoring/items/:id/versions', forAuthors('An item’s published versions', { params }), (request) =>
    listVersions(services.db, request.params.id),
  );

  api.post('/authoring/items/save', forAuthors('Create or save a draft', { body: itemEditSchema }), ({ body }) =>
    saveItem(services, body),
  );

  api.post(
    '/authoring/items/publish',
    forAuthors('Check and publish an item', { body: itemPublicationSchema }),
    ({ body }) => publishItem(services, body, { origin: 'author', reviewer: body.reviewer }),
  );

  api.post(
    '/authoring/items/:id/unpublish',
    forAuthors('Unpublish an item', { params, body: revisionSchema }),
    (request) => unpublishItem(services, request.params.id, request.body.revision),
  );

  api.post('/authoring/items/:id/delete', forAuthors('Delete an item', { params, body: revisionSchema }), (request) =>
    deleteItem(services, request.params.id, request.body.revision),
  );

  api.post('/authoring/items/:id/review', forAuthors('Sign an item off', { params, body: reviewSchema }), (request) =>
    reviewItem(services, request.params.id, request.body.revision, request.body.reviewer),
  );

  api.post(
    '/authoring/items/:id/offer',
    forAuthors('Take or decline an item’s shipped update', { params, body: offerSchema }),
    (request) => settleItemOffer(services, request.params.id, request.body.revision, request.body.take),
  );

  api.post(
    '/authoring/items/:id/move',
    forAuthors('Reorder an item', { params, body: moveSchema }),
    async (request, reply) => {
      await moveItem(services, request.params.id, request.body.to);
      return reply.code(204).send();
    },
  );
}
