import { z } from 'zod'
import { phoneNumber } from '../accounts/phoneNumber.ts'
import { singleLineText } from '../api/fields.ts'
import { withFallback } from '../api/tolerantReader.ts'
import { contactRole, MAX_CONTACT_NAME_LENGTH } from '../sites/contacts.ts'

/** Whom the desk dials: a site's contact, the supervisor on call or a patroller. */
export const callee = z.object({
    role: withFallback(
        z.enum([...contactRole.options, 'supervisor', 'patroller']),
        () => 'other' as const,
    ),
    name: singleLineText(0, MAX_CONTACT_NAME_LENGTH),
    number: phoneNumber,
})
export type Callee = z.infer<typeof callee>
