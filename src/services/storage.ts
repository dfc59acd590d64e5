import type { z } from 'zod'
import type { KeyValueStorage } from '../device/devices'
import { translator } from '../i18n/translator'

/** Something could not be written to the device. Its message is ready to be shown. */
export class NotSavedError extends Error {
    override readonly name = 'NotSavedError'

    constructor(cause: unknown) {
        super(translator.t('sync.notSaved'), { cause })
    }
}

/** A `catch` callback for an outbox write that nobody waits for. The outbox logs it, and shows that the disk is full. */
export function ignoreNotSaved(error: unknown): void {
    if (!(error instanceof NotSavedError)) throw error
}

/** A photo that keeps failing to be read. Its message is ready to be shown. */
export class PhotoNotReadError extends Error {
    override readonly name = 'PhotoNotReadError'

    constructor(cause: unknown) {
        super(translator.t('sync.photoNotRead'), { cause })
    }
}

/** Null where the text is missing or invalid. Only invalid text is an error. */
export function parseJson<Value>(
    schema: z.ZodType<Value>,
    text: string | null | undefined,
    onError: (error: unknown) => void,
): Value | null {
    if (typeof text !== 'string') return null
    try {
        return schema.parse(JSON.parse(text))
    } catch (error) {
        onError(error)
        return null
    }
}

export async function readByPrefix(
    storage: KeyValueStorage,
    prefix: string,
): Promise<string[]> {
    const keys = (await storage.getAllKeys()).filter((key) =>
        key.startsWith(prefix),
    )
    if (keys.length === 0) return []
    return (await storage.multiGet(keys)).flatMap(([, row]) => row ?? [])
}
