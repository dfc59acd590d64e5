import { z } from 'zod'
import { id, nullIfBlank, singleLineText } from '../api/fields.ts'
import { language } from '../locales/languages.ts'
import { optionalPhoneNumber } from './phoneNumber.ts'

export const role = z.enum(['patroller', 'operator', 'admin'])
export type Role = z.infer<typeof role>

export const emailAddress = z
    .string()
    .trim()
    .toLowerCase()
    .min(1)
    .max(254)
    .pipe(z.email())

export const user = z.object({
    id,
    email: z.string(),
    displayName: z.string(),
    phone: z.string().nullable(),
    role,
    active: z.boolean(),
    pushEnabled: z.boolean(),
    language,
})
export type User = z.infer<typeof user>

/** The supervisor on call, who needs no account. The desk can dial one with a phone, and notify one with an address. */
export const supervisor = z.object({
    name: singleLineText(0, 80),
    phone: optionalPhoneNumber,
    email: nullIfBlank(emailAddress),
})

export const organisation = z.object({
    id,
    name: z.string(),
    supervisor: supervisor.default({ name: '', phone: null, email: null }),
    emergencyNumber: z.string(),
    lostContactMin: z.int(),
    /** Null where no welfare check follows a time with no sign of life. What a phone stored under 1.0.0 lacks it. */
    inactivityMin: z.int().nullable().default(null),
})
export type Organisation = z.infer<typeof organisation>

export const membership = z.object({ user, organisation })
export type Membership = z.infer<typeof membership>

/** Whoever holds a token. An address outside every customer organisation has no membership. */
export const account = z.object({
    email: z.string(),
    membership: membership.nullable(),
})
export type Account = z.infer<typeof account>
