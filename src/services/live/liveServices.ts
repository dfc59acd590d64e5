import type { PushGateway } from '../../device/push/pushGateway'
import type { Core } from '../core'
import { type AlertActions, createAlertActions } from './alertActions'
import { type Board, createBoard } from './board'
import { type Chimes, createChimes } from './chimes'
import { changedHands, liveToken, hasDeskRole } from './duty'
import { createDeskSelection, type DeskSelection } from './deskSelection'
import { invalidateQueriesOnEvents } from './queryInvalidation'
import { createLiveFeed, type LiveFeed } from './liveFeed'
import { checkForNewBuilds } from './newBuildCheck'
import { createOutageAlarm, type OutageAlarm } from './outageAlarm'
import { createEmergencyAlarm, type EmergencyAlarm } from './emergencyAlarm'
import { type ConfirmShown, createShownReceipts } from './shownReceipts'

export interface LiveServices {
    readonly live: Pick<LiveFeed, 'store' | 'onFrame' | 'poll' | 'reconnect'> &
        Chimes
    readonly push: PushGateway
    readonly board: Board
    readonly selection: DeskSelection
    readonly desk: AlertActions &
        EmergencyAlarm &
        OutageAlarm & { readonly confirmShown: ConfirmShown }
}

export function createLiveServices(core: Core): LiveServices {
    const feed = createLiveFeed(core)
    const { store, onFrame, poll, reconnect } = feed
    const push = core.devices.createPushGateway(feed)
    // The ringer listens first: it sounds before anything is drawn, and sees a lost sign-in before the store is emptied.
    const emergencyAlarm = createEmergencyAlarm(core, store)
    invalidateQueriesOnEvents(core, feed)
    checkForNewBuilds(core, feed)

    core.session.store.subscribe((now, before) => {
        if (!changedHands(now, before)) return
        push.register(liveToken(now))
        if (now.expired && hasDeskRole(now)) core.queries.client.clear()
    })

    return {
        push,
        live: {
            store,
            onFrame,
            poll,
            reconnect,
            ...createChimes(core, store, push),
        },
        board: createBoard(core, feed),
        selection: createDeskSelection(core, store),
        desk: {
            ...createAlertActions(core, feed),
            ...emergencyAlarm,
            ...createOutageAlarm(core, store),
            confirmShown: createShownReceipts(core, feed),
        },
    }
}
