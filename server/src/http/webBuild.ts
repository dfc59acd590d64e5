import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'
import { HttpError } from '../platform/httpError.ts'

const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@]/

/** Serves the browser app. Its routes live in the page, so any address that a person could open gets the page. */
export async function serveWebBuild(
    app: FastifyInstance,
    root: string | undefined,
): Promise<void> {
    if (root !== undefined) {
        await app.register(fastifyStatic, {
            root,
            preCompressed: true,
            cacheControl: false,
            setHeaders: (reply, path) => {
                reply.header(
                    'cache-control',
                    HASHED_FILE_NAME.test(path)
                        ? 'public, max-age=31536000, immutable'
                        : 'no-cache',
                )
            },
        })
    }
    app.setNotFoundHandler((request, reply) => {
        const wantsPage =
            request.method === 'GET' &&
            !request.url.startsWith('/api/') &&
            request.headers.accept?.includes('text/html')
        if (root === undefined || !wantsPage)
            throw new HttpError(404, 'notFound')
        return reply.sendFile('index.html')
    })
}
