import type { PushGateway } from '../../device/push/pushGateway'
import type { Core } from '../core'
import { type AlertActions, createAlertActions } from './alertActions'
import { type Board, createBoard } from './board'
import { type Chimes, createChimes } from './chimes'
import { changedHands, liveToken, worksTheDesk } from './duty'
import { createFocus, type Focus } from './focus'
import { keepReadsFresh } from './freshReads'
import { createLiveFeed, type LiveFeed } from './liveFeed'
import { checkForNewBuilds } from './newBuildCheck'
import { createOutageAlarm, type OutageAlarm } from './outageAlarm'
import { createRinger, type Ringer } from './ringer'
import { type ConfirmShown, createShownReceipts } from './shownReceipts'

export interface LiveServices {
    readonly live: Pick<LiveFeed, 'store' | 'onFrame' | 'poll' | 'reconnect'> &
        Chimes
    readonly push: PushGateway
    readonly board: Board
    readonly focus: Focus
    readonly desk: AlertActions &
        Ringer &
        OutageAlarm & { readonly confirmShown: ConfirmShown }
}

export function createLiveServices(core: Core): LiveServices {
    const feed = createLiveFeed(core)
    const { store, onFrame, poll, reconnect } = feed
    const push = core.devices.pushOver(feed)
    // The ringer listens first: it sounds before anything is drawn, and sees a lost sign-in before the store is emptied.
    const ringer = createRinger(core, store)
    keepReadsFresh(core, feed)
    checkForNewBuilds(core, feed)

    core.session.store.subscribe((now, before) => {
        if (!changedHands(now, before)) return
        push.register(liveToken(now))
        if (now.lapsed && worksTheDesk(now)) core.reads.client.clear()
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
        focus: createFocus(core, store),
        desk: {
            ...createAlertActions(core, feed),
            ...ringer,
            ...createOutageAlarm(core, store),
            confirmShown: createShownReceipts(core, feed),
        },
    }
}
