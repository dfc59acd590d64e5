import { z } from 'zod'
import { withFallback } from '../api/tolerantReader.ts'

export const language = withFallback(z.enum(['en', 'es']), () => 'en' as const)
export type Language = z.infer<typeof language>

/** The first of someone's preferred language tags that Wardline supports. */
export function pickLanguage(tags: readonly string[]): Language {
    const supported = tags.map(
        (tag) =>
            language.safeParse(tag.trim().toLowerCase().split(/[-_;]/)[0]).data,
    )
    return supported.find(Boolean) ?? 'en'
}

/** A translation has exactly the keys of the English text. */
export type Translated<English> = {
    readonly [Key in keyof English]: English[Key] extends string
        ? string
        : Translated<English[Key]>
}
