import { z } from 'zod'
import type { problemsInEnglish } from '../locales/en.ts'

/** Names a request error or a field error, and is the key of its text in each language. */
export type ProblemCode = keyof typeof problemsInEnglish
export type ProblemValues = Record<string, string | number>

export interface Problem {
    readonly code: ProblemCode
    readonly values?: ProblemValues
}

/** The body of every error reply. `fields` maps a path such as `recurrence.times` to its message. */
export const errorReply = z.object({
    error: z.object({
        code: z.string(),
        message: z.string(),
        fields: z.record(z.string(), z.string()).optional(),
    }),
})
export type ErrorReply = z.infer<typeof errorReply>

/** Options for a zod refinement that name its problem, so that it can be formatted in any language. */
export function withProblem(
    code: ProblemCode,
    values?: ProblemValues,
): { params: { problem: Problem } } {
    return { params: { problem: { code, values } } }
}

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue

function tooSmall(origin: string, min: number): Problem {
    if (origin === 'string')
        return { code: min === 1 ? 'required' : 'tooShort', values: { min } }
    return { code: origin === 'array' ? 'tooFew' : 'tooLow', values: { min } }
}

function tooBig(origin: string, max: number): Problem {
    if (origin === 'string') return { code: 'tooLong', values: { max } }
    return { code: origin === 'array' ? 'tooMany' : 'tooHigh', values: { max } }
}

export function toProblem(issue: Issue): Problem {
    switch (issue.code) {
        case 'custom':
            return (
                (issue.params?.problem as Problem | undefined) ?? {
                    code: 'notUnderstood',
                }
            )
        case 'too_small':
            return tooSmall(issue.origin, Number(issue.minimum))
        case 'too_big':
            return tooBig(issue.origin, Number(issue.maximum))
        case 'invalid_value':
            return { code: 'notAChoice' }
        case 'invalid_format':
            return {
                code: issue.format === 'email' ? 'notAnEmail' : 'notUnderstood',
            }
        case 'invalid_type':
            if (issue.input === undefined || issue.input === null)
                return { code: 'required' }
            return {
                code: issue.expected === 'int' ? 'notWhole' : 'notUnderstood',
            }
        default:
            return { code: 'notUnderstood' }
    }
}
