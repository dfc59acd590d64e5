import swagger from '@fastify/swagger'
import type { FastifyInstance } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'

/** Serves the OpenAPI document, made from the schemas of the routes that are added after this. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Wardline', version: '1' },
            components: {
                securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
            },
        },
        transform: jsonSchemaTransform,
    })
    app.get('/api/openapi.json', { schema: { hide: true } }, () =>
        app.swagger(),
    )
}
