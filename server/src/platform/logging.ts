import type { FastifyInstance, FastifyRequest } from 'fastify'

const SLOW_REQUEST_MS = 1000
const MAX_CAUSES = 5

interface LoggedError extends Record<string, unknown> {
    type: string
    message: string
    stack: string
}

function serialiseError(
    { name, message, code, stack = '', cause }: NodeJS.ErrnoException,
    depth = 0,
): LoggedError {
    return {
        type: name,
        message,
        code,
        stack,
        cause:
            cause instanceof Error && depth < MAX_CAUSES
                ? serialiseError(cause, depth + 1)
                : undefined,
    }
}

/** URLs and a database error's details can hold tokens and positions, so the log gets only these parts. */
export const loggerOptions = {
    serializers: {
        req: ({ method, routeOptions }: FastifyRequest) => ({
            method,
            url: routeOptions.url,
        }),
        err: serialiseError,
    },
}

/** With thousands of track points a second, only the requests that failed or were slow are worth a line. */
export function logFailedAndSlowRequests(app: FastifyInstance): void {
    app.addHook('onResponse', (request, { statusCode, elapsedTime }, next) => {
        if (statusCode >= 400 || elapsedTime > SLOW_REQUEST_MS) {
            request.log.info(
                {
                    req: request,
                    status: statusCode,
                    ms: Math.round(elapsedTime),
                },
                'request',
            )
        }
        next()
    })
}
