import { z } from 'zod'
import { editOf } from '../api/edits.ts'
import { endpoint } from '../api/endpoint.ts'
import { singleLineText } from '../api/fields.ts'
import { INACTIVITY_MINUTES } from '../welfare/rules.ts'
import { phoneNumber } from './phoneNumber.ts'
import { organisation, supervisor } from './schemas.ts'

export const LOST_CONTACT_MINUTES = { min: 2, max: 60 } as const

export const organisationSettings = z.object({
    name: singleLineText(1, 80),
    supervisor,
    emergencyNumber: phoneNumber,
    lostContactMin: z
        .int()
        .min(LOST_CONTACT_MINUTES.min)
        .max(LOST_CONTACT_MINUTES.max),
    inactivityMin: z
        .int()
        .min(INACTIVITY_MINUTES.min)
        .max(INACTIVITY_MINUTES.max)
        .nullable(),
})
export type OrganisationSettings = z.infer<typeof organisationSettings>

export const organisationApi = {
    change: endpoint({
        method: 'PUT',
        path: '/api/organisation',
        summary: 'Change the organisation’s settings',
        access: 'admin',
        body: editOf(organisationSettings),
        reply: organisation,
    }),
}
