import { parseInternationalNumber } from '@wardline/domain/accounts/numberingPlans'
import { HttpError } from './httpError.ts'

/** Holds a number that a request gives to its country's numbering plan. One with no country code cannot be judged. */
export function withCheckedNumber<
    Name extends string,
    Sent extends Partial<Record<Name, string | null>>,
>(sent: Sent, name: Name, formField: string = name): Sent {
    const number = sent[name]
    if (!number?.startsWith('+')) return sent
    const checked = parseInternationalNumber(number)
    if (!checked)
        throw new HttpError(400, 'impossiblePhoneNumber', { number }, formField)
    return { ...sent, [name]: checked }
}
