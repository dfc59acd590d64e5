import { offsetPoint } from '@wardline/domain/geo/distance'
import { plansApi } from '@wardline/domain/plans/api'
import type { Recurrence } from '@wardline/domain/plans/schemas'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import { onceAt, registerCheckpoint } from '../fixtures/depot.ts'
import type { Actor } from '../fixtures/firm.ts'
import type { GetActor } from './users.ts'
import { type DemoPlan, type DemoSite, TIME_ZONE } from './sitesAndPlans.ts'
import { LOGINS } from './logins.ts'

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]

export async function createSite(
    admin: Actor,
    { site: draft, checkpoints }: DemoSite,
): Promise<void> {
    const site = await admin.call(sitesApi.create, { body: draft })
    for (const [name, [east, north, ...methods]] of Object.entries(checkpoints))
        await registerCheckpoint(admin, site, {
            ...offsetPoint(offsetPoint(site, east, 90), north, 0),
            name,
            methods,
        })
}

export async function createPlan(
    getActor: GetActor,
    demoPlan: DemoPlan,
    now: number,
): Promise<void> {
    const { name, checkpointNames, times, windowMin, maxGapMin } = demoPlan
    const admin = getActor(LOGINS.admin.name)
    const siteId =
        (await admin.call(sitesApi.list)).sites.find(
            (site) => site.name === demoPlan.site,
        )?.id ?? ''
    const { checkpoints } = await admin.call(checkpointsApi.list, {
        params: { siteId },
    })
    const route =
        checkpointNames?.flatMap((checkpointName) =>
            checkpoints.filter(
                (checkpoint) => checkpoint.name === checkpointName,
            ),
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
            assigneeIds: [getActor(demoPlan.guard).id],
        },
    })
}

/** Makes a round for this minute, and withdraws the plan's unwalked one. A plan that someone made daily or deleted is left so. */
export async function moveToNow(
    getActor: GetActor,
    demoPlan: DemoPlan,
    now: number,
): Promise<void> {
    const admin = getActor(LOGINS.admin.name)
    const plan = (await admin.call(plansApi.list)).plans.find(
        ({ name }) => name === demoPlan.name,
    )
    if (
        plan?.recurrence.type !== 'once' ||
        !plan.assigneeIds.includes(getActor(demoPlan.guard).id)
    )
        return
    await admin.call(plansApi.update, {
        params: { planId: plan.id },
        body: { ...plan, recurrence: onceAt(now, TIME_ZONE) },
    })
}
