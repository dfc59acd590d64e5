import type { Endpoint } from '@wardline/domain/api/endpoint'
import type { Fix } from '@wardline/domain/geo/position'
import { messagesApi } from '@wardline/domain/messages/api'
import { occurrencesApi } from '@wardline/domain/occurrences/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { trackingApi } from '@wardline/domain/tracking/api'
import type { OutboxItem, Write } from './storedItem'

export const ENDPOINTS = {
    start: roundsApi.start,
    verify: roundsApi.verify,
    skip: roundsApi.skip,
    wrongTag: roundsApi.wrongTag,
    submit: roundsApi.submit,
    track: trackingApi.record,
    reportOccurrence: occurrencesApi.report,
    editOccurrence: occurrencesApi.edit,
    deleteOccurrence: occurrencesApi.remove,
    sendMessage: messagesApi.send,
    editMessage: messagesApi.edit,
    deleteMessage: messagesApi.remove,
} as const satisfies Record<Write['kind'], Endpoint>

export function isWaiting({ status }: OutboxItem): boolean {
    return status === 'waiting'
}

/** A round's id is its thread's id too. */
export function getThreadId({ params }: Write): string {
    return 'roundId' in params ? params.roundId : params.threadId
}

/** Whether the item makes, changes or belongs to the record, round or thread with this id. */
export function isAbout(item: OutboxItem, id: string): boolean {
    return item.clientId === id || Object.values(item.params).includes(id)
}

export function getPhotoIds(write: Write): string[] {
    switch (write.kind) {
        case 'verify':
        case 'sendMessage':
            return write.payload.photoId === null ? [] : [write.payload.photoId]
        case 'reportOccurrence':
        case 'editOccurrence':
            return write.payload.photoIds
        default:
            return []
    }
}

/** A chunk's points, moved from the phone's clock onto the one that is shown. */
export function getTrackPoints({
    payload,
    capture,
    at,
}: OutboxItem & { kind: 'track' }): Fix[] {
    return payload.points.map((point) => ({
        ...point,
        at: point.at + at - capture.at,
    }))
}

/** What the patroller typed. Everything else is evidence, which can be neither changed nor discarded. */
export function getEditableText(write: Write): string | null {
    switch (write.kind) {
        case 'skip':
            return write.payload.reason
        case 'reportOccurrence':
        case 'editOccurrence':
            return write.payload.description
        case 'sendMessage':
        case 'editMessage':
            return write.payload.body
        default:
            return null
    }
}

export interface Correction {
    readonly text: string
    readonly keepPhotos: boolean
}

export function applyCorrection(
    item: OutboxItem,
    { text, keepPhotos }: Correction,
): OutboxItem {
    const photoIds = keepPhotos ? getPhotoIds(item) : []
    const report = { description: text, photoIds }
    switch (item.kind) {
        case 'skip':
            return { ...item, payload: { ...item.payload, reason: text } }
        case 'reportOccurrence':
            return { ...item, payload: { ...item.payload, ...report } }
        case 'editOccurrence':
            return { ...item, payload: { ...item.payload, ...report } }
        case 'sendMessage':
            return {
                ...item,
                payload: { body: text, photoId: photoIds[0] ?? null },
            }
        case 'editMessage':
            return { ...item, payload: { body: text } }
        default:
            return item
    }
}

/** Refused evidence stops counting once its reason has been read, since nothing more can be done about it. */
export function isOutstanding(item: OutboxItem): boolean {
    return item.status !== 'noted' || getEditableText(item) !== null
}

/** What a person counts as one: an item, or all the chunks of a round's route. */
export type ItemGroup = [OutboxItem, ...OutboxItem[]]

export function groupItems(items: readonly OutboxItem[]): ItemGroup[] {
    const groups = new Map<string, ItemGroup>()
    for (const item of items) {
        const key = item.kind === 'track' ? item.params.roundId : item.clientId
        const group = groups.get(key)
        if (group) group.push(item)
        else groups.set(key, [item])
    }
    return [...groups.values()]
}

export type Delivery = 'sent' | 'waiting' | 'refused'

export function getDelivery(unsent: readonly OutboxItem[]): Delivery {
    if (unsent.length === 0) return 'sent'
    return unsent.every(isWaiting) ? 'waiting' : 'refused'
}
