import { z } from 'zod'
import { nullIfBlank } from '../api/fields.ts'
import { withProblem } from '../api/problems.ts'

const DIALLABLE = /^\+?\d{2,15}$/
// Numbers copied from a phone's contacts carry invisible direction marks (Cf).
const SEPARATORS = /[\s().\p{Pd}\p{Cf}]/gu
const INTERNATIONAL_PREFIX = /^(\+|00(?=[1-9]))/

/**
 * The digits to dial. The "(0)" of "+44 (0)20…" is dialled only without the country code. A slash may join two numbers,
 * so it is dropped only where a country code lets the server check the length.
 */
function normalisePhoneNumber(typed: string): string {
    const plain = typed.normalize('NFKC')
    const compact = plain.replace(SEPARATORS, '')
    if (!INTERNATIONAL_PREFIX.test(compact)) return compact
    return plain
        .replace(/\(0\)|\//g, '')
        .replace(SEPARATORS, '')
        .replace(INTERNATIONAL_PREFIX, '+')
}

/** The checks that need no numbering plans. The server adds those in `numberingPlans.ts`. */
export const phoneNumber = z
    .string()
    .overwrite(normalisePhoneNumber)
    .min(1)
    .refine((number) => !number.includes('/'), {
        ...withProblem('twoPhoneNumbers'),
        abort: true,
    })
    .refine((number) => DIALLABLE.test(number), withProblem('notAPhoneNumber'))

export const optionalPhoneNumber = nullIfBlank(phoneNumber)
