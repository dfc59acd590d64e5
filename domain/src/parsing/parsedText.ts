import { z } from 'zod'
import { withProblem, type ProblemCode } from '../api/problems.ts'

/** What someone meant by what they typed, or why that cannot be told. */
export type ParseResult<Value> =
    { readonly value: Value } | { readonly problem: ProblemCode }

/** A form field that takes text and gives what was meant by it. */
export function parsedText<Value>(
    read: (text: string) => ParseResult<Value>,
): z.ZodType<Value, string> {
    return z.string().transform((text, context) => {
        const meaning: ParseResult<Value> = text.trim()
            ? read(text)
            : { problem: 'required' }
        if ('value' in meaning) return meaning.value
        context.addIssue({ code: 'custom', ...withProblem(meaning.problem) })
        // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- this is how a zod transform gives no value
        return z.NEVER
    })
}
