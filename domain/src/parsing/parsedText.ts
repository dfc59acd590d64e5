import { z } from 'zod'
import { withProblem, type ProblemCode } from '../api/problems.ts'

/** The parsed value, or why the text could not be parsed. */
export type ParseResult<Value> =
    { readonly value: Value } | { readonly problem: ProblemCode }

/** A form field that takes text and gives its parsed value. */
export function parsedText<Value>(
    parse: (text: string) => ParseResult<Value>,
): z.ZodType<Value, string> {
    return z.string().transform((text, context) => {
        const result: ParseResult<Value> = text.trim()
            ? parse(text)
            : { problem: 'required' }
        if ('value' in result) return result.value
        context.addIssue({ code: 'custom', ...withProblem(result.problem) })
        // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- this is how a zod transform gives no value
        return z.NEVER
    })
}
