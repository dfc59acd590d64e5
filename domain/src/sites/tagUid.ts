import { z } from 'zod'
import { withProblem } from '../api/problems.ts'

/** The one form in which tags are stored and compared: upper-case hex with no separators. */
export function normaliseUid(typed: string): string {
    return typed.toUpperCase().replace(/0X|[\s:.,-]/g, '')
}

/** A UID as it is printed on tags, for people to read. */
export function formatUid(uid: string): string {
    return uid.replace(/(..)(?=.)/g, '$1:')
}

// ISO 14443 UIDs have 4, 7 or 10 bytes, and ISO 15693 ones have 8.
const UID_DIGITS = [8, 14, 16, 20]
// ISO 14443 keeps four-byte UIDs that start with 08 for chips that draw a new one each time.
const RANDOM_UID = /^08.{6}$/

/** A UID that can stand for a checkpoint. */
export const registrableUid = z
    .string()
    .overwrite(normaliseUid)
    .refine((uid) => /^[0-9A-F]*$/.test(uid), withProblem('tagNotHex'))
    .refine((uid) => UID_DIGITS.includes(uid.length), withProblem('tagLength'))
    .refine((uid) => !RANDOM_UID.test(uid), withProblem('tagRandom'))

/** Most tags with a UID of four bytes are MIFARE Classic, which no iPhone reads. */
export function mayNotReadOnIphone(typed: string): boolean {
    return registrableUid.safeParse(typed).data?.length === 8
}
