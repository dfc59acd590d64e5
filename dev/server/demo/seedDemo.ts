import { DAY, HOUR, MINUTE } from '@wardline/domain/time/units'
import {
    addDays,
    toSiteDate,
    siteTimeToInstant,
} from '@wardline/domain/time/zones'
import { createOrganisation } from '@wardline/server/organisations/operations'
import { createFirm, addUser } from '../fixtures/firm.ts'
import type { RunningServer } from '../runningServer.ts'
import { type Cast, demoFirmId, gatherCast } from './cast.ts'
import {
    type Beat,
    BEATS,
    DAILY_BEATS,
    GROUNDS,
    NEWCOMER_BEAT,
    ROVING_BEATS,
    TIME_ZONE,
} from './estate.ts'
import { type Studio, workRound } from './history.ts'
import { PAST_INCIDENTS, PRESENT_INCIDENTS } from './incidents.ts'
import { DEMO_FIRM, LOGINS } from './logins.ts'
import { layOut, planBeat } from './planning.ts'
import { playbackOn, type Story } from './playback.ts'

const DAYS_OF_HISTORY = 7
/** Long enough for a round and all that follows from it to be over. */
const ALL_OVER = 2 * HOUR
const LONGEST_WALK = 20 * MINUTE

async function foundCustomers(venue: RunningServer): Promise<void> {
    const firm = await createFirm(venue, DEMO_FIRM)
    for (const name of new Set(BEATS.map(({ guard }) => guard))) {
        if (name !== firm.guard.name) await firm.addUser('patroller', name)
    }
    await firm.addUser('operator', 'Ines Duarte')
    await Promise.all(GROUNDS.map((ground) => layOut(firm.admin, ground)))

    const { name, organisation } = LOGINS.newAdmin
    const empty = await createOrganisation(
        venue.db,
        { name: organisation, emergencyNumber: '+442079460111' },
        venue.clock.now(),
    )
    await addUser(venue, empty, 'admin', name)
}

function startsBetween(
    { times = [] }: Beat,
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

function pastRounds(studio: Studio, cast: Cast, beat: Beat): Story[] {
    const { present } = studio
    // The newcomer's guard is never left in the middle of a round.
    const last =
        beat.guard === LOGINS.guard.name ? present - LONGEST_WALK : present
    const starts = startsBetween(beat, studio.clock.now(), last)
    const finished = starts
        .filter((start) => start + ALL_OVER <= present)
        .reverse()
    return starts.map((start) =>
        workRound(
            studio,
            cast(beat.guard),
            beat.name,
            start,
            PAST_INCIDENTS[beat.name]?.[finished.indexOf(start)] ?? {},
        ),
    )
}

async function* presentRound(studio: Studio, cast: Cast, beat: Beat): Story {
    const { sinceMin, ...incident } = PRESENT_INCIDENTS[beat.name] ?? {
        sinceMin: 0,
    }
    const start = studio.present - sinceMin * MINUTE
    yield start
    await planBeat(cast, beat, start)
    yield* workRound(studio, cast(beat.guard), beat.name, start, incident)
}

async function* midnights({ sweep, clock }: Studio): Story {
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
 * Founds the demo firm a week ago and plays that week through the API, then puts the clock back. The sweeper must not
 * be running meanwhile. Where the firm exists already, it does nothing.
 */
export async function seedDemo(
    venue: RunningServer & { sweep: () => Promise<void> },
): Promise<void> {
    if (await demoFirmId(venue)) return
    const present = venue.clock.now()
    let moved = 0
    const clock = {
        now: venue.clock.now,
        set: (at: number): void => {
            moved += at - venue.clock.now()
            venue.clock.set(at)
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
    await foundCustomers(venue)
    const cast = await gatherCast(venue)
    const studio = {
        ...venue,
        present,
        playback: playbackOn(clock),
        operator: cast(LOGINS.operator.name),
    }
    for (const beat of DAILY_BEATS) await planBeat(cast, beat, clock.now())

    const stories = [
        midnights(studio),
        ...DAILY_BEATS.flatMap((beat) => pastRounds(studio, cast, beat)),
        ...ROVING_BEATS.map((beat) => presentRound(studio, cast, beat)),
    ]
    for (const story of stories) studio.playback.add(story)
    await studio.playback.playUntil(present)

    clock.set(clock.now() - moved)
    await planBeat(cast, NEWCOMER_BEAT, clock.now())
    await venue.sweep()
}
