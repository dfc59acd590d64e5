import type { z } from 'zod'
import type { KeyValueStorage } from '../device/devices'
import { translator } from '../i18n/translator'

/** Something could not be written to the device. Its message is ready to be shown. */
export class NotSavedError extends Error {
    constructor(cause: unknown) {
        super(translator.t('sync.notSaved'), { cause })
    }
}

/** A photo that keeps failing to be read. Its message is ready to be shown. */
export class PhotoNotReadError extends Error {
    constructor(cause: unknown) {
        super(translator.t('sync.photoNotRead'), { cause })
    }
}

/** Null where the row is missing or cannot be read. */
export function parseJson<Value>(
    schema: z.ZodType<Value>,
    row: string | null,
): Value | null {
    try {
        return schema.parse(JSON.parse(row ?? ''))
    } catch {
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
