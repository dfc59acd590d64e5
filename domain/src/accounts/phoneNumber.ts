import { z } from 'zod'
import { withProblem } from '../api/problems.ts'

const DIALLABLE = /^\+?\d{2,15}$/
// Numbers copied from a phone's contacts carry invisible direction marks (Cf).
const SEPARATORS = /[\s()./\p{Pd}\p{Cf}]/gu

/** The digits to dial. The "(0)" of "+44 (0)20…" is dialled only without the country code. */
function normalisePhoneNumber(typed: string): string {
    const plain = typed.normalize('NFKC')
    return (plain.includes('+') ? plain.replace('(0)', '') : plain).replace(
        SEPARATORS,
        '',
    )
}

export const phoneNumber = z
    .string()
    .overwrite(normalisePhoneNumber)
    .min(1)
    .refine((number) => DIALLABLE.test(number), withProblem('notAPhoneNumber'))

/** Left blank, it is null. */
export const optionalPhoneNumber = z
    .string()
    .nullable()
    .overwrite((typed) => (typed?.trim() ? typed : null))
    .pipe(phoneNumber.nullable())
