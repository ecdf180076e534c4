import {
  idParamsSchema,
  imageUploadSchema,
  importSchema,
  latexSchema,
  macroParamsSchema,
  macroSchema,
  type StoredImage,
} from '@cahier/core/api/authoring';
import { inline } from '../catalogue/images.ts';
import type { Api } from '../http/api.ts';
import { readMacros } from '../publishing/macros.ts';
import type { Services } from '../services.ts';
import { importArchive } from './archive/import-archive.ts';
import { prepareUpload, storeImage } from './images.ts';
import { importBank } from './imports/import-bank.ts';
import { notFound } from './lifecycle.ts';
import { deleteMacro, pasteMacros, saveMacros } from './macros.ts';
import { FILE_BODY_LIMIT, forAuthors } from './route-options.ts';

/** What teachers bring of their own: macros, LaTeX, images and files of questions. */
export function materialRoutes(api: Api, services: Services): void {
  const { db, compiler } = services;

  api.get('/authoring/macros', forAuthors('The macro table', {}), () => readMacros(db));

  api.post('/authoring/macros', forAuthors('Add the macros of a preamble', { body: latexSchema }), ({ body }) =>
    pasteMacros(services, body.latex),
  );

  api.put(
    '/authoring/macros/:name',
    forAuthors('Set a macro', { params: macroParamsSchema, body: macroSchema }),
    ({ params, body }) => saveMacros(services, { [params.name]: body.body }),
  );

  api.delete('/authoring/macros/:name', forAuthors('Delete a macro', { params: macroParamsSchema }), ({ params }) =>
    deleteMacro(services, params.name),
  );

  api.post(
    '/authoring/latex',
    forAuthors('Convert LaTeX to the content format', { body: latexSchema }),
    async ({ body }) => compiler.run('convertLatex', { latex: body.latex, macros: await readMacros(db) }),
  );

  api.post(
    '/authoring/images',
    { ...forAuthors('Upload an image', { body: imageUploadSchema }), bodyLimit: FILE_BODY_LIMIT },
    async ({ body }): Promise<StoredImage> => {
      const image = await prepareUpload(Buffer.from(body.file, 'base64'));
      await storeImage(db, image);
      return { id: image.id, ...inline(image) };
    },
  );

  api.get(
    '/authoring/images/:id',
    forAuthors('An uploaded image', { params: idParamsSchema }),
    async ({ params: { id } }): Promise<StoredImage> => {
      return {
        id,
        ...inline(await db.selectFrom('images').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound)),
      };
    },
  );

  api.post(
    '/authoring/import',
    { ...forAuthors('Preview or import a file, into drafts', { body: importSchema }), bodyLimit: FILE_BODY_LIMIT },
    ({ body }) =>
      body.format === 'chapter'
        ? importArchive(services, body)
        : importBank(services, { ...body, format: body.format }),
  );
}
