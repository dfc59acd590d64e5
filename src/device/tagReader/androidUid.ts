import { normaliseUid } from '@wardline/domain/sites/tagUid'

/** An ISO 15693 UID has eight bytes and starts with E0, as iOS and the tag's label give it. Android gives it backwards. */
export function parseAndroidUid(reported: string): string {
    const bytes = normaliseUid(reported).match(/../g) ?? []
    if (bytes.length === 8 && bytes.at(-1) === 'E0') bytes.reverse()
    return bytes.join('')
}
