import { createContext, type ReactNode } from 'react'

/** What a layout adds to every page inside it. */
export interface Chrome {
    /** Set on tab pages, which open the drawer where other pages go back. */
    readonly openMenu?: () => void
    /** Whether the rail leads to this page, so that on a wide screen it needs no way back. */
    readonly onRail?: boolean
    readonly headerEnd?: ReactNode
    readonly floating?: ReactNode
    readonly notices?: ReactNode
}

export const ChromeContext = createContext<Chrome>({})
