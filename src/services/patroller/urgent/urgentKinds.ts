import type { Endpoint } from '@wardline/domain/api/endpoint'
import { conversationApi } from '@wardline/domain/messages/conversationApi'
import { welfareApi } from '@wardline/domain/welfare/api'
import { helpApi } from '@wardline/domain/help/api'
import { occurrencesApi } from '@wardline/domain/occurrences/api'

export interface UrgentKindOptions {
    /** It must store a repeated `clientId` once, since tries overlap. */
    readonly endpoint: Endpoint
    /** Writes of one topic are sent in order. No topic waits for another. */
    readonly topic: string
    /** For what the patroller typed: if it is refused, it stays until it is discarded. Any other refused write is dropped. */
    readonly keepRefused?: true
    /** For what the app sends by itself, which does not count as the patroller's unsent work. */
    readonly isReceipt?: true
    /** For a copy of a write that also waits in the outbox, where it is counted. */
    readonly isCopy?: true
}

const occurrenceCopy = { topic: 'occurrences', isCopy: true } as const

/** Phones store these names with each call's params and body, so a released kind keeps its name and its shape. */
export const URGENT_KINDS = {
    helpShown: { endpoint: helpApi.answer, topic: 'receipts', isReceipt: true },
    helpAnswer: { endpoint: helpApi.answer, topic: 'help' },
    reportOccurrence: { endpoint: occurrencesApi.report, ...occurrenceCopy },
    editOccurrence: { endpoint: occurrencesApi.edit, ...occurrenceCopy },
    deleteOccurrence: { endpoint: occurrencesApi.remove, ...occurrenceCopy },
    emergencyMessage: {
        endpoint: conversationApi.send,
        topic: 'emergencyMessages',
        keepRefused: true,
    },
    emergencyMessagesSeen: {
        endpoint: conversationApi.markSeen,
        topic: 'receipts',
        isReceipt: true,
    },
    armTimer: { endpoint: welfareApi.arm, topic: 'welfare' },
    extendTimer: { endpoint: welfareApi.extend, topic: 'welfare' },
    answerCheck: { endpoint: welfareApi.answer, topic: 'welfare' },
} as const satisfies Record<string, UrgentKindOptions>

export type UrgentKind = keyof typeof URGENT_KINDS
