import { randomUUID } from 'node:crypto';
import { articleSchema, idField } from '@wendwell/core';
import { z } from 'zod';
import { Refusal } from '../../errors.js';
import { idParams, pageOf, pageQuery } from '../../paging.js';
import { isCoordinator, requireCoordinator } from '../auth/sessions.js';
import { addArticle, editArticle, findArticle, listArticles } from './queries.js';

const article = articleSchema.required().extend({
  id: z.guid(),
  seq: z.int(),
  authorId: z.guid().nullable(),
  publishedAt: z.iso.datetime().nullable(),
  updatedAt: z.iso.datetime(),
});

const config = { access: 'coordinator' };
const unknownArticle = () => new Refusal(404, 'This article is no longer available.');

export async function articleRoutes(app) {
  const { db } = app;

  app.get(
    '/articles',
    {
      schema: {
        summary: 'List published articles, without their text. Coordinators can ask for drafts too',
        querystring: pageQuery.extend({ drafts: z.stringbool().default(false) }),
        response: { 200: pageOf(article.omit({ body: true })) },
      },
    },
    async (request) => {
      if (request.query.drafts) await requireCoordinator(request);
      return listArticles(db, request.query, request.query.drafts);
    },
  );

  app.get(
    '/articles/:id',
    { schema: { summary: 'Read an article', params: idParams, response: { 200: article } } },
    async ({ userId, params }) => {
      const found = await findArticle(db, params.id);
      if (!found || !(found.published || (await isCoordinator(db, userId)))) throw unknownArticle();
      return found;
    },
  );

  app.post(
    '/articles',
    {
      config,
      schema: {
        summary: 'Write an article. A repeat with the same id replaces it',
        body: articleSchema.extend({ id: idField.optional() }),
        response: { 200: article, 201: article },
      },
    },
    async ({ userId, body: { id = randomUUID(), ...fields } }, reply) => {
      if (await addArticle(db, { id, ...fields }, userId)) return reply.code(201).send(await findArticle(db, id));
      return db.transaction((tx) => editArticle(tx, id, fields));
    },
  );

  app.put(
    '/articles/:id',
    {
      config,
      schema: {
        summary: 'Edit, publish or unpublish an article',
        params: idParams,
        body: articleSchema.partial(),
        response: { 200: article },
      },
    },
    async ({ params, body }) => {
      const edited = await db.transaction((tx) => editArticle(tx, params.id, body));
      if (!edited) throw unknownArticle();
      return edited;
    },
  );
}
