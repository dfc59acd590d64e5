import { z } from 'zod'
import { phoneNumber } from '../accounts/phoneNumber.ts'
import { singleLineText } from '../api/fields.ts'

export const MAX_SITE_CONTACTS = 5

export const contactRole = z.enum([
    'police',
    'fire',
    'ambulance',
    'key_holder',
    'site_manager',
    'maintenance',
    'other',
])

/** Someone whom the desk may need to dial about a site. The name may be empty. */
export const siteContact = z.object({
    role: contactRole,
    name: singleLineText(0, 80),
    number: phoneNumber,
})
export type SiteContact = z.infer<typeof siteContact>
