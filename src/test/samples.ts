import { randomUUID } from 'node:crypto'
import type { Account, Role } from '@wardline/domain/accounts/schemas'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { offsetPoint } from '@wardline/domain/geo/distance'
import type { Round } from '@wardline/domain/rounds/schemas'
import type { Method } from '@wardline/domain/sites/schemas'
import { HOUR } from '@wardline/domain/time/units'

export const NIGHT = Date.parse('2027-01-14T01:00:00Z')
export const LONDON = { timeZone: 'Europe/London', offsetMin: 0, change: null }
export const DEPOT = {
    id: randomUUID(),
    name: 'Harbour Depot',
    lat: 51.5074,
    lng: -0.0218,
}
export const PEOPLE = {
    patroller: { id: randomUUID(), name: 'Amara Osei' },
    operator: { id: randomUUID(), name: 'Tomas Reid' },
    admin: { id: randomUUID(), name: 'Helen Marsh' },
}

const organisation = {
    id: randomUUID(),
    name: 'Northgate Security',
    supervisor: { name: '', phone: null, email: null },
    emergencyNumber: '+442079460999',
    lostContactMin: 5,
    inactivityMin: 10,
}

export function sampleAccount(role: Role): Account {
    const { id, name } = PEOPLE[role]
    const email = `${role}@northgate.example`
    return {
        email,
        membership: {
            organisation,
            user: {
                id,
                email,
                displayName: name,
                phone: null,
                role,
                active: true,
                pushEnabled: true,
                language: 'en',
            },
        },
    }
}

export function sampleRound(
    changes: Partial<Round> = {},
    stops: Record<string, Method[]> = {
        'Main gate': ['nfc'],
        Reception: ['geo'],
        'Loading dock': ['nfc', 'photo', 'geo'],
    },
): Round {
    const visits = Object.entries(stops).map(([name, methods], index) => ({
        seq: index + 1,
        status: 'pending' as const,
        attempt: null,
        checkpoint: {
            id: randomUUID(),
            name,
            methods,
            radiusM: 30,
            refPhotoId: null,
            nfcUid: methods.includes('nfc') ? `04A1B2C3D4E5F${index}` : null,
            ...offsetPoint(DEPOT, 130, index * 45),
        },
    }))
    return {
        id: randomUUID(),
        version: 1,
        name: 'Night perimeter',
        site: DEPOT,
        clock: LONDON,
        status: 'scheduled',
        scheduledStart: NIGHT,
        windowEnd: NIGHT + HOUR,
        startedAt: null,
        endedAt: null,
        patroller: null,
        coPatrollers: [],
        assignees: [PEOPLE.patroller],
        progress: visits.map(({ status }) => status),
        nextDueAt: null,
        distanceM: 0,
        syncedLateAt: null,
        withdrawnAt: null,
        cancellation: null,
        extra: null,
        staffed: true,
        itineraryId: randomUUID(),
        maxGapMin: 10,
        visits,
        occurrences: [],
        pauses: [],
        ...changes,
    }
}

export function sampleAlert(changes: Partial<Alert> = {}): Alert {
    const id = randomUUID()
    return {
        id,
        version: 1,
        status: 'open',
        facts: { type: 'emergency' },
        round: null,
        site: DEPOT,
        clock: LONDON,
        patroller: PEOPLE.patroller,
        threadId: id,
        position: null,
        place: null,
        raisedAt: NIGHT,
        receivedAt: NIGHT,
        waitingSince: NIGHT,
        notifiedAt: NIGHT,
        reminding: false,
        note: null,
        presses: 1,
        causes: [],
        sentByMistake: false,
        cutOff: null,
        shownOnDesks: 0,
        noDesk: false,
        revisedOccurrence: null,
        acknowledged: null,
        ownerLeft: null,
        resolved: null,
        ...changes,
    }
}
