import { organisationApi } from '@wardline/domain/accounts/organisationApi'
import { DAY, HOUR, MINUTE } from '@wardline/domain/time/units'
import {
    addDays,
    toSiteDate,
    siteTimeToInstant,
} from '@wardline/domain/time/zones'
import { createOrganisation } from '@wardline/server/organisations/operations'
import { createFirm, addUser } from '../fixtures/firm.ts'
import type { RunningServer } from '../runningServer.ts'
import { type GetActor, findDemoFirmId, signInDemoUsers } from './users.ts'
import {
    type DemoPlan,
    DEMO_PLANS,
    DAILY_PLANS,
    DEMO_SITES,
    TEST_LOGIN_PLAN,
    CONTINUOUS_PLANS,
    TIME_ZONE,
} from './sitesAndPlans.ts'
import { type HistoryContext, playRound } from './history.ts'
import { PAST_INCIDENTS, CURRENT_INCIDENTS } from './incidents.ts'
import { DEMO_FIRM, LOGINS } from './logins.ts'
import { createSite, createPlan } from './adminSteps.ts'
import { createPlayback, type Script } from './playback.ts'

const DAYS_OF_HISTORY = 7
/** Long enough for a round and all that follows from it to be over. */
const MAX_INCIDENT_DURATION = 2 * HOUR
const MAX_WALK_DURATION = 20 * MINUTE

async function createCustomers(server: RunningServer): Promise<void> {
    const firm = await createFirm(server, DEMO_FIRM)
    for (const name of new Set(DEMO_PLANS.map(({ guard }) => guard))) {
        if (name !== firm.guard.name) await firm.addUser('patroller', name)
    }
    await firm.addUser('operator', 'Ines Duarte')
    await firm.admin.call(organisationApi.change, {
        body: {
            supervisor: {
                name: firm.admin.name,
                phone: '07700900789',
                email: firm.admin.email,
            },
        },
    })
    await Promise.all(DEMO_SITES.map((site) => createSite(firm.admin, site)))

    const { name, organisation } = LOGINS.newAdmin
    const empty = await createOrganisation(
        server.db,
        { name: organisation, emergencyNumber: '+442079460111' },
        server.clock.now(),
    )
    await addUser(server, empty, 'admin', name)
}

function getStartsBetween(
    { times = [] }: DemoPlan,
    from: number,
    to: number,
): number[] {
    return Array.from({ length: DAYS_OF_HISTORY + 2 }, (_, day) =>
        addDays(toSiteDate(TIME_ZONE, from), day),
    )
        .flatMap((date) =>
            times.map((time) => siteTimeToInstant(TIME_ZONE, date, time)),
        )
        .filter((start) => start >= from && start < to)
}

function createPastRounds(
    history: HistoryContext,
    getActor: GetActor,
    demoPlan: DemoPlan,
): Script[] {
    const { present } = history
    // The guard with a test login is never left in the middle of a round.
    const last =
        demoPlan.guard === LOGINS.guard.name
            ? present - MAX_WALK_DURATION
            : present
    const starts = getStartsBetween(demoPlan, history.clock.now(), last)
    const finished = starts
        .filter((start) => start + MAX_INCIDENT_DURATION <= present)
        .reverse()
    return starts.map((start) =>
        playRound(
            history,
            getActor(demoPlan.guard),
            demoPlan.name,
            start,
            PAST_INCIDENTS[demoPlan.name]?.[finished.indexOf(start)] ?? {},
        ),
    )
}

async function* playCurrentRound(
    history: HistoryContext,
    getActor: GetActor,
    demoPlan: DemoPlan,
): Script {
    const { sinceMin, ...incident } = CURRENT_INCIDENTS[demoPlan.name] ?? {
        sinceMin: 0,
    }
    const start = history.present - sinceMin * MINUTE
    yield start
    await createPlan(getActor, demoPlan, start)
    yield* playRound(
        history,
        getActor(demoPlan.guard),
        demoPlan.name,
        start,
        incident,
    )
}

async function* sweepAtMidnights({ sweep, clock }: HistoryContext): Script {
    for (let day = 0; day <= DAYS_OF_HISTORY; day += 1) {
        yield siteTimeToInstant(
            TIME_ZONE,
            addDays(toSiteDate(TIME_ZONE, clock.now()), 1),
            '00:00',
        )
        await sweep()
    }
}

/**
 * Creates the demo firm a week ago and plays that week through the API, then puts the clock back. The sweeper must not
 * be running meanwhile. Where the firm exists already, it does nothing.
 */
export async function seedDemo(
    server: RunningServer & { sweep: () => Promise<void> },
): Promise<void> {
    if (await findDemoFirmId(server)) return
    const present = server.clock.now()
    let moved = 0
    const clock = {
        now: server.clock.now,
        set: (at: number): void => {
            moved += at - server.clock.now()
            server.clock.set(at)
        },
    }
    // No plan's window is open at noon.
    clock.set(
        siteTimeToInstant(
            TIME_ZONE,
            toSiteDate(TIME_ZONE, present - DAYS_OF_HISTORY * DAY),
            '12:00',
        ),
    )
    await createCustomers(server)
    const getActor = await signInDemoUsers(server)
    const history = {
        ...server,
        present,
        playback: createPlayback(clock),
        operator: getActor(LOGINS.operator.name),
    }
    for (const demoPlan of DAILY_PLANS)
        await createPlan(getActor, demoPlan, clock.now())

    const scripts = [
        sweepAtMidnights(history),
        ...DAILY_PLANS.flatMap((demoPlan) =>
            createPastRounds(history, getActor, demoPlan),
        ),
        ...CONTINUOUS_PLANS.map((demoPlan) =>
            playCurrentRound(history, getActor, demoPlan),
        ),
    ]
    for (const script of scripts) history.playback.add(script)
    await history.playback.playUntil(present)

    clock.set(clock.now() - moved)
    await createPlan(getActor, TEST_LOGIN_PLAN, clock.now())
    await server.sweep()
}
