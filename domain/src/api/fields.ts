import { z } from 'zod'
import { withProblem } from './problems.ts'

export const id = z.uuid().toLowerCase()

const YEAR_2200 = 7_258_118_400_000

/** Milliseconds since 1970, UTC: the one form of time in the API. */
export const instant = z.int().min(0).max(YEAR_2200)
export const instantInQuery = z.coerce.number<number>().pipe(instant)

export const okReply = z.object({ ok: z.literal(true) })
export type OkReply = z.infer<typeof okReply>
export const OK_REPLY: OkReply = { ok: true }

export const named = z.object({ id, name: z.string() })
export type Named = z.infer<typeof named>

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /\0|\p{Surrogate}/gu

export function normaliseText(typed: string): string {
    return typed
        .replace(UNSTORABLE, '')
        .replace(/\r\n?/g, '\n')
        .normalize('NFC')
        .trim()
}

/** Free text, measured without the space around it. */
export function multilineText(min: number, max: number): z.ZodString {
    return z.string().overwrite(normaliseText).min(min).max(max)
}

/** A name or other single line, with runs of white space folded. */
export function singleLineText(min: number, max: number): z.ZodString {
    return z
        .string()
        .overwrite((typed) => normaliseText(typed).replace(/\s+/g, ' '))
        .min(min)
        .max(max)
}

export function nullIfBlank<Value>(
    field: z.ZodType<Value, string>,
): z.ZodType<Value | null, string | null> {
    return z
        .string()
        .nullable()
        .overwrite((typed) => (typed?.trim() ? typed : null))
        .pipe(field.nullable())
}

export function distinctIds(min: number, max: number): z.ZodArray<typeof id> {
    return z
        .array(id)
        .min(min)
        .max(max)
        .refine(
            (ids) => new Set(ids).size === ids.length,
            withProblem('repeatedChoice'),
        )
}

export const PAGE_SIZE = 30

/** `cursor` is the `next` of the page before. */
export const pageQuery = z.object({ cursor: z.string().max(100).optional() })

export interface Page<Item> {
    items: Item[]
    next: string | null
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
    return z.object({ items: z.array(item), next: z.string().nullable() })
}
