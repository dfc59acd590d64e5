import { randomUUID } from 'node:crypto'
import type { HelpAssignment, HelpRequest } from '@wardline/domain/help/schemas'
import { NIGHT } from './samples'

const asked = () => ({
    id: randomUUID(),
    version: 1,
    stage: 'asked' as const,
    askedAt: NIGHT,
    endedAt: null,
    endReason: null,
})

export function sampleAssignment(
    changes: Partial<HelpAssignment> = {},
): HelpAssignment {
    return {
        ...asked(),
        kind: 'help_assignment',
        askedByName: 'Tomas Reid',
        sharedAt: null,
        emergency: {
            patrollerName: 'Luis Ferro',
            position: null,
            place: null,
            note: null,
            siteName: null,
            siteAddress: '',
            siteInstructions: '',
        },
        ...changes,
    }
}

export function sampleHelpRequest(
    changes: Partial<HelpRequest> = {},
): HelpRequest {
    return {
        ...asked(),
        kind: 'help_request',
        alertId: randomUUID(),
        helper: { id: randomUUID(), name: 'Luis Ferro' },
        helperPhone: null,
        number: 1,
        unansweredAt: null,
        position: null,
        ...changes,
    }
}
