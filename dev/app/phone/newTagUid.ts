import { canonicalUid } from '@wardline/domain/sites/tagUid'
import { randomUUID } from 'expo-crypto'

/** Seven bytes, as on the NTAG stickers that most sites use. */
export function newTagUid(): string {
    return canonicalUid(`04${randomUUID().slice(-12)}`)
}
