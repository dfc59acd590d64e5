import { normaliseUid } from '@wardline/domain/sites/tagUid'
import { randomUUID } from 'expo-crypto'

/** Seven bytes, as on the NTAG stickers that most sites use. */
export function newTagUid(): string {
    return normaliseUid(`04${randomUUID().slice(-12)}`)
}
