import { z } from 'zod'

export const MAX_CONTACT_NAME_LENGTH = 80

export const contactRole = z.enum([
    'police',
    'fire',
    'ambulance',
    'key_holder',
    'site_manager',
    'maintenance',
    'other',
])
export type ContactRole = z.infer<typeof contactRole>
