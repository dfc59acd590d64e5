import { createContext, type ReactNode } from 'react'

/** What a layout adds to every page inside it. */
export interface PageSlots {
    /** Set on tab pages, which open the drawer where other pages go back. */
    readonly openMenu?: () => void
    /** Whether the rail leads to this page, so that on a wide screen it needs no way back. */
    readonly onRail?: boolean
    readonly headerEnd?: ReactNode
    readonly floating?: ReactNode
    readonly notices?: ReactNode
}

/** The height at the top of the screen that a dialog must leave free. */
export const DialogTopInsetContext = createContext(0)

export const PageSlotsContext = createContext<PageSlots>({})
