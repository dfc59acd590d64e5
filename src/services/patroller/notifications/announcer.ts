import { z } from 'zod'
import type {
    LocalNotification,
    Notifier,
} from '../../../device/notifier/notifier'
import { isInBackground } from '../../../stores/appStateStore'
import type { Core } from '../../core'
import { parseJson } from '../../storage'
import type { Sos } from '../sos/sos'

const TOPICS = [
    'messages',
    'newRounds',
    'lostRounds',
    'standDown',
    'outbox',
] as const
const MAX_REMEMBERED = 200

const storedKeys = z.object({ format: z.literal(1), keys: z.array(z.string()) })

export interface Announcement extends Omit<LocalNotification, 'id'> {
    /** What it tells of, such as the ids of messages. It sounds only for one that has not been announced before. */
    readonly keys: readonly string[]
}

/** Keeps one notification for each topic on a phone that is not in use. */
export interface Announcer {
    /** Null withdraws it. */
    readonly set: (
        topic: (typeof TOPICS)[number],
        announcement: Announcement | null,
    ) => void
    readonly clear: () => void
}

export function createAnnouncer(
    {
        appState,
        devices: { storage },
        errorLog,
        sos,
    }: Core & { readonly sos: Sos },
    notifier: Notifier,
    patrollerId: string,
): Announcer {
    // Stored, because Android may launch a killed app afresh for each fix.
    const storageKey = `wardline.announced.${patrollerId}`
    const shown = new Map<string, string>()
    let announced: string[] = []
    const restored = storage.getItem(storageKey).then((row) => {
        announced =
            parseJson(storedKeys, row, errorLog.catchAs('announced.parse'))
                ?.keys ?? []
    }, errorLog.catchAs('announced.read'))

    function remember(keys: readonly string[]): void {
        announced = [...new Set([...keys, ...announced])].slice(
            0,
            MAX_REMEMBERED,
        )
        storage
            .setItem(storageKey, JSON.stringify({ format: 1, keys: announced }))
            .catch(errorLog.catchAs('announced.write'))
    }

    function show(id: string, { keys, sound, ...content }: Announcement): void {
        const isNew = keys.some((key) => !announced.includes(key))
        const text = content.title + content.body
        const isOutdated = shown.has(id) && shown.get(id) !== text
        if (!isInBackground(appState.getState()) || !(isNew || isOutdated))
            return
        shown.set(id, text)
        notifier.show({
            ...content,
            id,
            sound: isNew && !sos.needsSilence() ? sound : 'silent',
        })
        if (isNew) remember(keys)
    }

    return {
        set: (topic, announcement) => {
            void restored.then(() => {
                if (announcement) show(topic, announcement)
                else if (shown.delete(topic)) notifier.remove(topic)
            })
        },
        clear: () => {
            shown.clear()
            for (const topic of TOPICS) notifier.remove(topic)
        },
    }
}
