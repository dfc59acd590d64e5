import { z } from 'zod'
import { withFallback } from '../api/tolerantReader.ts'
import { contactRole, siteContact } from '../sites/contacts.ts'

/** Whom the desk dials: a site's contact, the supervisor on call or a patroller. */
export const callee = siteContact.extend({
    role: withFallback(
        z.enum([...contactRole.options, 'supervisor', 'patroller']),
        () => 'other' as const,
    ),
})
export type Callee = z.infer<typeof callee>
