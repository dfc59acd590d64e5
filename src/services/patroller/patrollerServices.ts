import { ApiError } from '../apiError'
import type { Core } from '../core'
import type { LiveServices } from '../live/liveServices'
import { createHelping, type Helping } from './help/helping'
import { createNews, type News } from './notifications/news'
import { createReminders, type Reminders } from './notifications/reminders'
import { createOutbox, type Outbox } from './outbox/outbox'
import { groupItems, isOutstanding } from './outbox/writes'
import { createPatrol, type Patrol } from './patrol'
import { createPhotos, type Photos } from './photos/photos'
import { createPrompts, type Prompts } from './prompts'
import { createSeriousReports, type SeriousReports } from './seriousReports'
import { createRoundNews, type RoundNews } from './roundNews'
import { createSos, type Sos } from './sos/sos'
import { findUnsentPress, withConversation } from './sos/sosRecord'
import { createStamps } from './stamps'
import { createSync, type Sync } from './sync'
import { createTodaysRounds, type TodaysRounds } from './todaysRounds'
import {
    createLocationWatcher,
    type LocationWatcher,
} from './tracking/locationWatcher'
import {
    createTrackRecorder,
    type TrackRecorder,
} from './tracking/trackRecorder'
import { isCountedWork } from './urgent/urgentItem'
import { createUrgentWrites, type UrgentWrites } from './urgent/urgentWrites'
import { createWelfare, type Welfare } from './welfare/welfare'

/** What a patroller's phone does, offline too. `lifecycle.ts` starts them for each patroller. */
export interface PatrollerServices {
    readonly patrol: Patrol
    readonly outbox: Outbox
    readonly seriousReports: SeriousReports
    readonly sos: Sos
    readonly urgent: UrgentWrites
    readonly photos: Photos
    readonly prompts: Prompts
    readonly helping: Helping
    readonly locationWatcher: LocationWatcher
    readonly todaysRounds: TodaysRounds
    readonly roundNews: RoundNews
    readonly news: News
    readonly reminders: Reminders
    readonly trackRecorder: TrackRecorder
    readonly sync: Sync
    readonly welfare: Welfare
    /** What signing out would leave on this phone. */
    readonly unsentWork: () => { sos: boolean; items: number }
}

export function createPatrollerServices(
    core: Core & LiveServices,
): PatrollerServices {
    const stamps = createStamps(core)
    const locationWatcher = createLocationWatcher(core)
    const todaysRounds = createTodaysRounds(core)
    const photos = createPhotos(core, locationWatcher.store, stamps)
    const deps = { ...core, stamps, locationWatcher, todaysRounds, photos }
    const sos = createSos(deps)
    const urgent = createUrgentWrites({ ...deps, sos })
    urgent.onResult('emergencyMessage', (result) => {
        if (!(result instanceof ApiError))
            sos.store.setState((state) => withConversation(state, result))
    })
    const outbox = createOutbox({
        ...deps,
        mustWait: () => sos.isPending() || urgent.isPending(),
    })
    const trackRecorder = createTrackRecorder({
        ...deps,
        outbox,
        isSosPending: sos.isPending,
    })
    const prompts = createPrompts({ ...core, sos })
    const helping = createHelping({ ...deps, prompts, urgent })
    const welfare = createWelfare({ ...deps, prompts, urgent })
    const news = createNews({ ...deps, helping, outbox, sos })
    const reminders = createReminders({
        ...deps,
        helping,
        outbox,
        prompts,
        sos,
        welfare,
    })

    return {
        outbox,
        seriousReports: createSeriousReports({ ...core, outbox, urgent }),
        sos,
        urgent,
        photos,
        locationWatcher,
        todaysRounds,
        roundNews: createRoundNews(deps),
        trackRecorder,
        prompts,
        welfare,
        helping,
        news,
        reminders,
        patrol: createPatrol(core, outbox, locationWatcher.store),
        sync: createSync({
            ...deps,
            helping,
            news,
            reminders,
            welfare,
            sos,
            urgent,
            outbox,
            trackRecorder,
        }),
        unsentWork: () => ({
            sos: findUnsentPress(sos.store.getState()) !== undefined,
            items:
                groupItems(outbox.store.getState().items.filter(isOutstanding))
                    .length +
                urgent.store.getState().items.filter(isCountedWork).length,
        }),
    }
}
