import { randomBytes, randomUUID } from 'node:crypto'
import { pointFrom } from '@wardline/domain/geo/distance'
import type { Position } from '@wardline/domain/geo/position'
import { photosApi } from '@wardline/domain/photos/api'
import { plansApi } from '@wardline/domain/plans/api'
import type {
    Plan,
    PlanDraft,
    Recurrence,
} from '@wardline/domain/plans/schemas'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import type {
    Checkpoint,
    Method,
    Site,
    SiteDraft,
} from '@wardline/domain/sites/schemas'
import { wallTime } from '@wardline/domain/time/siteClock'
import { siteClockAround } from '@wardline/domain/time/zones'
import { drawPhoto } from './drawPhoto.ts'
import type { Actor, Firm } from './firm.ts'

export const HARBOUR_DEPOT: SiteDraft = {
    name: 'Harbour Depot',
    lat: 51.5074,
    lng: -0.0218,
    timeZone: 'Europe/London',
    address: '14 Quay Road, gate B',
    instructions:
        'Call the guard first. With no answer, call the police and send the mobile unit to gate B.',
}

export interface DepotOptions {
    readonly site?: Partial<SiteDraft>
    /** Checkpoint names in order, with their methods. */
    readonly stops?: Record<string, Method[]>
    readonly plan?: Partial<PlanDraft>
    /** The planned start, to the minute. Now, unless given. */
    readonly startAt?: number
    readonly guard?: Actor
}

export interface Depot {
    readonly site: Site
    readonly checkpoints: Checkpoint[]
    readonly plan: Plan
    /** As it was issued to the guard's phone. */
    readonly round: Round
}

const USUAL_STOPS: Record<string, Method[]> = {
    'Main gate': ['nfc'],
    Reception: ['geo'],
    'Loading dock': ['nfc', 'photo', 'geo'],
}

const drawn = new Map<string, Buffer>()

/** Uploads a drawn photo and gives back its id. With no thread it is a reference photo. */
export async function uploadPhoto(
    actor: Actor,
    subject: string,
    threadId?: string,
    taken?: Position,
): Promise<string> {
    const photoId = randomUUID()
    const body = drawn.get(subject) ?? (await drawPhoto(subject))
    drawn.set(subject, body)
    await actor.call(photosApi.upload, {
        params: { photoId },
        query: {
            at: actor.stamp(taken?.at).capture.at,
            lat: taken?.lat,
            lng: taken?.lng,
            threadId,
        },
        body,
    })
    return photoId
}

/** With a new tag and a reference photo, where its methods need them. */
export async function registerCheckpoint(
    admin: Actor,
    site: Site,
    draft: Pick<Checkpoint, 'name' | 'lat' | 'lng' | 'methods'>,
): Promise<Checkpoint> {
    const { name, methods } = draft
    return admin.call(checkpointsApi.create, {
        params: { siteId: site.id },
        body: {
            ...draft,
            nfcUid: methods.includes('nfc')
                ? `04${randomBytes(6).toString('hex')}`
                : null,
            refPhotoId: methods.includes('photo')
                ? await uploadPhoto(admin, name)
                : null,
        },
    })
}

export function onceAt(at: number, timeZone: string): Recurrence {
    const wall = wallTime(at, siteClockAround(timeZone, at)).toISOString()
    return {
        type: 'once',
        date: wall.slice(0, 10),
        times: [wall.slice(11, 16)],
    }
}

/** Plans one round through the API: a site, checkpoints about 100 m apart on a ring, an hour's window, a 10 minute gap. */
export async function planDepot(
    { admin, ...firm }: Firm,
    options: DepotOptions = {},
): Promise<Depot> {
    const {
        guard = firm.guard,
        stops = USUAL_STOPS,
        startAt = admin.stamp().capture.at,
    } = options
    const site = await admin.call(sitesApi.create, {
        body: { ...HARBOUR_DEPOT, ...options.site },
    })
    const checkpoints: Checkpoint[] = []
    for (const [name, methods] of Object.entries(stops)) {
        const point = pointFrom(site, 130, 250 + checkpoints.length * 45)
        checkpoints.push(
            await registerCheckpoint(admin, site, { ...point, name, methods }),
        )
    }
    const plan = await admin.call(plansApi.create, {
        body: {
            siteId: site.id,
            name: 'Night perimeter',
            checkpointIds: checkpoints.map(({ id }) => id),
            recurrence: onceAt(startAt, site.timeZone),
            windowMin: 60,
            maxGapMin: 10,
            assigneeIds: [guard.id],
            ...options.plan,
        },
    })
    const { rounds } = await guard.call(roundsApi.today)
    const round = rounds.find((candidate) => candidate.site.id === site.id)
    if (!round) throw new Error(`The plan gave ${guard.name} no round today.`)
    return { site, checkpoints, plan, round }
}
