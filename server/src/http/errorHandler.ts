import { type ErrorReply, toProblem } from '@wardline/domain/api/problems'
import type { Language } from '@wardline/domain/locales/languages'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { ZodError } from 'zod'
import { HttpError } from '../platform/httpError.ts'
import { formatProblem, getLanguage } from '../platform/i18n.ts'

const MAX_FIELD_ERRORS = 20

export function toErrorReply(
    httpError: HttpError,
    language: Language,
): ErrorReply {
    const message = formatProblem(httpError, language)
    const fields =
        httpError.fields.length === 0
            ? undefined
            : Object.fromEntries(
                  httpError.fields.map((name) => [name, message]),
              )
    return { error: { code: httpError.code, message, fields } }
}

function toValidationReply(
    { issues }: ZodError,
    language: Language,
): ErrorReply {
    const fieldErrors = issues
        .slice(0, MAX_FIELD_ERRORS)
        .map(
            (issue) =>
                [
                    issue.path.join('.'),
                    formatProblem(toProblem(issue), language),
                ] as const,
        )
    const [field, fieldError] = fieldErrors[0] ?? []
    if (!field || !fieldError)
        return toErrorReply(new HttpError(400, 'malformedRequest'), language)
    const message = formatProblem(
        { code: 'invalidFields', values: { field, fault: fieldError } },
        language,
    )
    return {
        error: {
            code: 'invalidFields',
            message,
            fields: Object.fromEntries(fieldErrors.toReversed()),
        },
    }
}

function toHttpError(error: FastifyError): HttpError {
    if (error instanceof HttpError) return error
    const status = error.statusCode ?? 500
    if (status === 403 || status === 404) return new HttpError(404, 'notFound')
    if (status === 413) return new HttpError(413, 'requestTooLarge')
    if (status === 415) return new HttpError(415, 'unsupportedContent')
    return status < 500
        ? new HttpError(status, 'malformedRequest')
        : new HttpError(500, 'serverFault')
}

/** Gives every error the same JSON shape, in the caller's language. */
export function handleError(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
): void {
    const language = getLanguage(request)
    if (error instanceof ZodError) {
        reply.code(400).send(toValidationReply(error, language))
        return
    }
    const httpError = toHttpError(error)
    if (httpError.code === 'serverFault')
        request.log.error(
            { err: error, route: request.routeOptions.url },
            'request failed',
        )
    reply.code(httpError.status).send(toErrorReply(httpError, language))
}
