import cors from '@fastify/cors';
import { COLLECTIONS, LIMITS } from '@wendwell/core';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { openDatabase } from './database.js';
import { errorForLog, sendError } from './errors.js';
import { createMailer } from './mailer.js';
import { articleRoutes } from './modules/articles/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { requireAccess } from './modules/auth/sessions.js';
import { entryRoutes } from './modules/entries/routes.js';
import { goalRoutes } from './modules/goal/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { profileRoutes } from './modules/profile/routes.js';
import { requestRoutes } from './modules/requests/routes.js';

/** The API, ready to listen. */
export function buildApp(settings) {
  const app = Fastify({
    // pino's own writer retries a failed write for ever at exit.
    logger: { stream: process.stdout, serializers: { err: errorForLog } },
    // Even the fact that someone saved a mood check is private, so requests are not logged.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 180_000,
    trustProxy: settings.TRUST_PROXY,
    frameworkErrors: sendError,
  });

  app.decorate('clock', { now: () => new Date() });
  app.decorate('mailer', createMailer(settings));
  app.decorate(
    'db',
    openDatabase(settings.DATABASE_URL, (err) => app.log.warn({ err }, 'A database connection was lost')),
  );
  // Otherwise a connection whose request ends during shutdown would stay open, and hold it up.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  app.addHook('onClose', () => app.db.pool.end());

  app.setValidatorCompiler(validatorCompiler);
  // Response schemas document the API. Each query names its columns, so replies need no second pass.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => reply.code(404).send({ message: 'There is no such call.' }));

  if (settings.CORS_ORIGIN) {
    app.register(cors, {
      origin: settings.CORS_ORIGIN.split(','),
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      maxAge: 600,
    });
  }

  app.register(async (api) => {
    api.decorateRequest('userId', null);
    api.addHook('onRequest', requireAccess);
    api.register(healthRoutes);
    api.register(authRoutes);
    api.register(profileRoutes);
    api.register(goalRoutes);
    api.register(requestRoutes);
    api.register(articleRoutes);
    for (const name of Object.keys(COLLECTIONS)) api.register(entryRoutes, { name });
  });

  return app;
}
