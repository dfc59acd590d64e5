import { type ErrorReply, toProblem } from '@wardline/domain/api/problems'
import type { Language } from '@wardline/domain/locales/languages'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { ZodError } from 'zod'
import { Refusal } from './httpError.ts'
import { languageOf, wordProblem } from './wording.ts'

const MOST_FIELDS_NAMED = 20

export function bodyOfRefusal(
    refusal: Refusal,
    language: Language,
): ErrorReply {
    const message = wordProblem(refusal, language)
    const fields =
        refusal.field === undefined ? undefined : { [refusal.field]: message }
    return { error: { code: refusal.code, message, fields } }
}

function bodyOfFaults({ issues }: ZodError, language: Language): ErrorReply {
    const faults = issues
        .slice(0, MOST_FIELDS_NAMED)
        .map(
            (issue) =>
                [
                    issue.path.join('.'),
                    wordProblem(toProblem(issue), language),
                ] as const,
        )
    const [field, fault] = faults[0] ?? []
    if (!field || !fault)
        return bodyOfRefusal(new Refusal(400, 'malformedRequest'), language)
    const message = wordProblem(
        { code: 'invalidFields', values: { field, fault } },
        language,
    )
    return {
        error: {
            code: 'invalidFields',
            message,
            fields: Object.fromEntries(faults.toReversed()),
        },
    }
}

function refusalFor(error: FastifyError): Refusal {
    if (error instanceof Refusal) return error
    const status = error.statusCode ?? 500
    if (status === 403 || status === 404) return new Refusal(404, 'notFound')
    if (status === 413) return new Refusal(413, 'requestTooLarge')
    if (status === 415) return new Refusal(415, 'unsupportedContent')
    return status < 500
        ? new Refusal(status, 'malformedRequest')
        : new Refusal(500, 'serverFault')
}

/** Gives every failure the one error shape, in the caller's language. */
export function answerError(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
): void {
    const language = languageOf(request)
    if (error instanceof ZodError) {
        reply.code(400).send(bodyOfFaults(error, language))
        return
    }
    const refusal = refusalFor(error)
    if (refusal.code === 'serverFault')
        request.log.error(
            { err: error, route: request.routeOptions.url },
            'request failed',
        )
    reply.code(refusal.status).send(bodyOfRefusal(refusal, language))
}
