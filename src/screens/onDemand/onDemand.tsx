import type { ComponentType } from 'react'
import * as screens from './adminAndReports'

/** A screen that a browser fetches when it is first opened. A phone has them all installed. */
export function onDemand<Props extends object>(
    pick: (all: typeof screens) => ComponentType<Props>,
): ComponentType<Props> {
    return pick(screens)
}
