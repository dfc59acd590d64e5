import { z } from 'zod'
import { because, type ProblemCode } from '../api/problems.ts'

/** What someone meant by what they typed, or why that cannot be told. */
export type Meaning<Value> =
    { readonly value: Value } | { readonly fault: ProblemCode }

/** A form field that takes text and gives what was meant by it. */
export function typed<Value>(
    read: (text: string) => Meaning<Value>,
): z.ZodType<Value, string> {
    return z.string().transform((text, context) => {
        const meaning: Meaning<Value> = text.trim()
            ? read(text)
            : { fault: 'required' }
        if ('value' in meaning) return meaning.value
        context.addIssue({ code: 'custom', ...because(meaning.fault) })
        // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- this is how a zod transform gives no value
        return z.NEVER
    })
}
