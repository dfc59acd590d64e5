import { offsetPoint } from '@wardline/domain/geo/distance'
import { plansApi } from '@wardline/domain/plans/api'
import type { Recurrence } from '@wardline/domain/plans/schemas'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import { onceAt, registerCheckpoint } from '../fixtures/depot.ts'
import type { Actor } from '../fixtures/firm.ts'
import type { Cast } from './cast.ts'
import { type Beat, type Ground, TIME_ZONE } from './estate.ts'
import { LOGINS } from './logins.ts'

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]

export async function layOut(
    admin: Actor,
    { site: draft, checkpoints }: Ground,
): Promise<void> {
    const site = await admin.call(sitesApi.create, { body: draft })
    for (const [name, [east, north, ...methods]] of Object.entries(checkpoints))
        await registerCheckpoint(admin, site, {
            ...offsetPoint(offsetPoint(site, east, 90), north, 0),
            name,
            methods,
        })
}

export async function planBeat(
    cast: Cast,
    beat: Beat,
    now: number,
): Promise<void> {
    const { name, stops, times, windowMin, maxGapMin } = beat
    const admin = cast(LOGINS.admin.name)
    const siteId =
        (await admin.call(sitesApi.list)).sites.find(
            (site) => site.name === beat.site,
        )?.id ?? ''
    const { checkpoints } = await admin.call(checkpointsApi.list, {
        params: { siteId },
    })
    const route =
        stops?.flatMap((stop) =>
            checkpoints.filter((checkpoint) => checkpoint.name === stop),
        ) ?? checkpoints
    const recurrence: Recurrence = times
        ? { type: 'daily', weekdays: EVERY_DAY, times }
        : onceAt(now, TIME_ZONE)
    await admin.call(plansApi.create, {
        body: {
            siteId,
            name,
            checkpointIds: route.map(({ id }) => id),
            recurrence,
            windowMin,
            maxGapMin,
            assigneeIds: [cast(beat.guard).id],
        },
    })
}

/** Makes a round for this minute, and withdraws the plan's unwalked one. A plan that someone made daily or deleted is left so. */
export async function moveToNow(
    cast: Cast,
    beat: Beat,
    now: number,
): Promise<void> {
    const admin = cast(LOGINS.admin.name)
    const plan = (await admin.call(plansApi.list)).plans.find(
        ({ name }) => name === beat.name,
    )
    if (
        plan?.recurrence.type !== 'once' ||
        !plan.assigneeIds.includes(cast(beat.guard).id)
    )
        return
    await admin.call(plansApi.update, {
        params: { planId: plan.id },
        body: { ...plan, recurrence: onceAt(now, TIME_ZONE) },
    })
}
