import { hash } from 'node:crypto'
import { PRINT_SCRIPT } from '@wardline/domain/reports/printScript'
import type { FastifyInstance } from 'fastify'
import helmet from 'helmet'
import { HttpError } from '../platform/httpError.ts'

// The hosts in Google's guide to a policy for Maps. It also lists 'unsafe-eval', which a page that holds tokens does not allow.
const GOOGLE_MAPS = [
    'https://*.googleapis.com',
    'https://*.gstatic.com',
    'https://*.google.com',
]

export function sendSecurityHeaders(app: FastifyInstance): void {
    const ownSocket = app.context.settings.publicUrl.replace(/^http/, 'ws')
    const addHeaders = helmet({
        contentSecurityPolicy: {
            useDefaults: false,
            directives: {
                defaultSrc: ["'self'"],
                scriptSrc: [
                    "'self'",
                    `'sha256-${hash('sha256', PRINT_SCRIPT, 'base64')}'`,
                    'https://maps.googleapis.com',
                    'https://maps.gstatic.com',
                ],
                // React Native for the web writes its styles into the page.
                styleSrc: [
                    "'self'",
                    "'unsafe-inline'",
                    'https://fonts.googleapis.com',
                ],
                imgSrc: [
                    "'self'",
                    'data:',
                    'blob:',
                    ...GOOGLE_MAPS,
                    'https://*.googleusercontent.com',
                ],
                frameSrc: ["'self'", 'https://*.google.com'],
                workerSrc: ["'self'", 'blob:'],
                fontSrc: ["'self'", 'data:', 'https://fonts.gstatic.com'],
                connectSrc: [
                    "'self'",
                    'data:',
                    'blob:',
                    ownSocket,
                    ...GOOGLE_MAPS,
                ],
                objectSrc: ["'none'"],
                baseUri: ["'self'"],
                frameAncestors: ["'none'"],
            },
        },
        // Google checks a browser key against the origin that the referrer gives.
        referrerPolicy: { policy: 'strict-origin' },
    })
    // As the reply leaves, so that an SOS is stored without waiting for them.
    app.addHook('onSend', (request, reply, _payload, next) => {
        addHeaders(request.raw, reply.raw, next)
    })
}

/** Refuses whatever did not arrive over TLS. `X-Forwarded-Proto` counts only from a trusted proxy. */
export function refusePlainHttp(
    app: FastifyInstance,
    exceptPaths: readonly string[],
): void {
    app.addHook('onRequest', (request, _reply, next) => {
        if (request.protocol === 'https' || exceptPaths.includes(request.url))
            next()
        else next(new HttpError(403, 'tlsNeeded'))
    })
}
