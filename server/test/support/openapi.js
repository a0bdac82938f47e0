import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };
import { listRoutes } from './routes.js';

const refusal = z.object({ message: z.string(), fields: z.record(z.string(), z.string()).optional() });

/** The OpenAPI document, from the schemas that the server itself checks with. */
export async function describeApi() {
  const app = Fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Wendwell API', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });

  for (const { method, url, schema, access } of await listRoutes()) {
    const security = access === 'public' ? [] : [{ session: access ? [access] : [] }];
    const response = { ...schema.response, default: refusal };
    app.route({ method, url, schema: { ...schema, response, security, tags: [url.split('/')[1]] }, handler() {} });
  }
  await app.ready();
  return JSON.parse(JSON.stringify(app.swagger()));
}
