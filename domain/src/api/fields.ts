import { z } from 'zod'
import { because } from './problems.ts'

export const id = z.uuid().toLowerCase()

const YEAR_2200 = 7_258_118_400_000

/** Milliseconds since 1970, UTC: the one form of time in the API. */
export const instant = z.int().min(0).max(YEAR_2200)
export const instantInQuery = z.coerce.number<number>().pipe(instant)

export const done = z.object({ ok: z.literal(true) })
export type Done = z.infer<typeof done>
export const DONE: Done = { ok: true }

export const named = z.object({ id, name: z.string() })
export type Named = z.infer<typeof named>

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /\0|\p{Surrogate}/gu

export function tidyText(typed: string): string {
    return typed
        .replace(UNSTORABLE, '')
        .replace(/\r\n?/g, '\n')
        .normalize('NFC')
        .trim()
}

/** Free text, measured without the space around it. */
export function prose(min: number, max: number): z.ZodString {
    return z.string().overwrite(tidyText).min(min).max(max)
}

/** A name or other single line, with runs of white space folded. */
export function line(min: number, max: number): z.ZodString {
    return z
        .string()
        .overwrite((typed) => tidyText(typed).replace(/\s+/g, ' '))
        .min(min)
        .max(max)
}

export function distinctIds(min: number, max: number): z.ZodArray<typeof id> {
    return z
        .array(id)
        .min(min)
        .max(max)
        .refine(
            (ids) => new Set(ids).size === ids.length,
            because('repeatedChoice'),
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
