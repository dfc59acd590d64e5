import { randomUUID } from 'node:crypto'
import { organisationApi } from '@wardline/domain/accounts/organisationApi'
import { callsApi, type DialledCall } from '@wardline/domain/alerts/callsApi'
import { handoverApi } from '@wardline/domain/alerts/handoverApi'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Actor } from '../../../dev/server/fixtures/firm.ts'

/** From a screen that shows this copy of the alert. */
export function takeOver(
    operator: Actor,
    seen: Alert,
    clientId = randomUUID(),
) {
    return operator.call(handoverApi.takeOver, {
        params: { alertId: seen.id },
        body: {
            clientId,
            presses: seen.presses,
            ownerId: seen.acknowledged!.by.id,
        },
    })
}

export function dial(
    operator: Actor,
    { id }: Alert,
    changes: Partial<DialledCall> = {},
) {
    const { clientId, capture } = operator.newWrite()
    return operator.call(callsApi.log, {
        params: { alertId: id },
        body: {
            clientId,
            at: capture.at,
            callee: { role: 'police', name: '', number: '999' },
            ...changes,
        },
    })
}

export const SUPERVISOR = {
    name: 'Ruth Kaplan',
    phone: '07700900789',
    email: 'ruth@northgate.example',
}

export function setSupervisor(admin: Actor, changes = {}) {
    return admin.call(organisationApi.change, {
        body: { supervisor: { ...SUPERVISOR, ...changes } },
    })
}
