import {
  chapterEditSchema,
  draftsSchema,
  idParamsSchema as params,
  moveSchema,
  offerSchema,
  revisionSchema,
} from '@cahier/core/api/authoring';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { exportChapter } from './archive/export-chapter.ts';
import {
  deleteChapter,
  moveChapter,
  publishChapter,
  saveChapter,
  settleChapterOffer,
  unpublishChapter,
} from './chapters.ts';
import { duplicateChapter } from './duplicate-chapter.ts';
import { publishDrafts } from './items.ts';
import { findChapter, listChapters } from './records.ts';
import { forAuthors } from './route-options.ts';

export function chapterRoutes(api: Api, services: Services): void {
  api.get('/authoring/chapters', forAuthors('Every chapter’s draft', {}), () => listChapters(services.db));

  api.get('/authoring/chapters/:id', forAuthors('A chapter’s draft', { params }), (request) =>
    findChapter(services.db, request.params.id),
  );

  api.get('/authoring/chapters/:id/export', forAuthors('A chapter’s files, zipped', { params }), async (request) => ({
    file: Buffer.from(await exportChapter(services.db, request.params.id)).toString('base64'),
  }));

  api.post(
    '/authoring/chapters/save',
    forAuthors('Create or save a chapter', { body: chapterEditSchema }),
    ({ body }) => saveChapter(services, body),
  );

  api.post('/authoring/chapters/publish', forAuthors('Publish a chapter', { body: chapterEditSchema }), ({ body }) =>
    publishChapter(services, body, 'author'),
  );

  api.post(
    '/authoring/chapters/:id/publish-drafts',
    forAuthors('Publish several items', { params, body: draftsSchema }),
    (request) => publishDrafts(services, request.params.id, request.body.items),
  );

  api.post(
    '/authoring/chapters/:id/unpublish',
    forAuthors('Unpublish a chapter', { params, body: revisionSchema }),
    (request) => unpublishChapter(services, request.params.id, request.body.revision),
  );

  api.post(
    '/authoring/chapters/:id/duplicate',
    forAuthors('Copy a chapter and its items as drafts', { params, body: revisionSchema }),
    (request) => duplicateChapter(services, request.params.id, request.body.revision),
  );

  api.post(
    '/authoring/chapters/:id/delete',
    forAuthors('Delete a chapter', { params, body: revisionSchema }),
    (request) => deleteChapter(services, request.params.id, request.body.revision),
  );

  api.post(
    '/authoring/chapters/:id/offer',
    forAuthors('Take or decline a chapter’s shipped update', { params, body: offerSchema }),
    (request) => settleChapterOffer(services, request.params.id, request.body.revision, request.body.take),
  );

  api.post(
    '/authoring/chapters/:id/move',
    forAuthors('Reorder a chapter', { params, body: moveSchema }),
    async (request, reply) => {
      await moveChapter(services, request.params.id, request.body.to);
      return reply.code(204).send();
    },
  );
}
