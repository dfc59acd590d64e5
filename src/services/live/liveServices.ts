import type { Core } from '../core'

export type LiveServices = object

export function createLiveServices(_core: Core): LiveServices {
    return {}
}
