import type { TakeOverRequest } from '@wardline/domain/alerts/handoverApi'
import type { OwnerLeftReason } from '@wardline/domain/alerts/handover'
import type { Named } from '@wardline/domain/api/fields'
import type { AlertRow } from '../db/tables/alerts.ts'
import { HttpError } from '../platform/httpError.ts'
import {
    applyOwner,
    reopenEmergency,
    requireAnswerable,
} from './transitions.ts'
import type { AlertUpdate } from './updateOperations.ts'

/** It is taken only from the owner whom the operator saw. Where that owner has left meanwhile, it is acknowledged. */
export function applyTakeOver(
    alert: AlertRow,
    by: Named,
    { clientId, presses, ownerId }: TakeOverRequest,
    now: number,
): AlertUpdate | null {
    const { acknowledged_by: owner, acknowledged_by_name: name } = alert
    requireAnswerable(alert, presses)
    if (owner === by.id) return null
    if (owner !== null && owner !== ownerId)
        throw new HttpError(409, 'ownerChanged', { name: name ?? '' })
    const kind = owner === null ? 'acknowledged' : 'taken_over'
    return {
        change: applyOwner(alert, by, now).change,
        entries: [{ kind, byId: by.id, text: name, clientId }],
    }
}

export function applyOwnerLeft(
    alert: AlertRow,
    reason: OwnerLeftReason,
    now: number,
): AlertUpdate {
    const name = alert.acknowledged_by_name ?? ''
    return {
        change: {
            ...reopenEmergency(alert, now),
            owner_left: { name, reason, at: now },
        },
        entries: [
            { kind: 'owner_left', byId: alert.acknowledged_by, text: reason },
        ],
    }
}
