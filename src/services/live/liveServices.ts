import type { PushGateway } from '../../device/push/pushGateway'
import type { Core } from '../core'
import { type AlertActions, createAlertActions } from './alertActions'
import { type Board, createBoard } from './board'
import { type CallLog, createCallLog } from './callLog'
import { type Chimes, createChimes } from './chimes'
import {
    type ConversationActions,
    createConversationActions,
} from './conversationActions'
import { createDeskSelection, type DeskSelection } from './deskSelection'
import { createEmergencyAlarm, type EmergencyAlarm } from './emergencyAlarm'
import { createHelpActions, type HelpActions } from './helpActions'
import { createLiveFeed, type LiveFeed } from './liveFeed'
import { createOutageAlarm, type OutageAlarm } from './outageAlarm'
import { createShownReceipts, type ShownReceipts } from './shownReceipts'

/** The services that the server's events drive. They do nothing until `lifecycle.ts` starts them. */
export interface LiveServices {
    readonly live: LiveFeed
    readonly push: PushGateway
    readonly chimes: Chimes
    readonly board: Board
    readonly selection: DeskSelection
    readonly alertActions: AlertActions
    readonly callLog: CallLog
    readonly conversationActions: ConversationActions
    readonly emergencyAlarm: EmergencyAlarm
    readonly helpActions: HelpActions
    readonly outageAlarm: OutageAlarm
    readonly shownReceipts: ShownReceipts
}

export function createLiveServices(core: Core): LiveServices {
    const live = createLiveFeed(core)
    const push = core.devices.createPushGateway(live)
    live.onFrame(({ type }) => {
        if (type === 'heartbeat') core.devices.alarm.renew?.()
    })
    return {
        live,
        push,
        chimes: createChimes(core, live.store, push),
        board: createBoard(core, live),
        selection: createDeskSelection(live.store),
        alertActions: createAlertActions(core, live),
        callLog: createCallLog(core),
        conversationActions: createConversationActions(core, live),
        emergencyAlarm: createEmergencyAlarm(core, live.store),
        helpActions: createHelpActions(core, live),
        outageAlarm: createOutageAlarm(core, live.store),
        shownReceipts: createShownReceipts(core, live),
    }
}
