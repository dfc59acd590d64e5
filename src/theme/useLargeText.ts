import { createContext, use } from 'react'

export const LargeTextContext = createContext(false)

/** Whether the text size, or a browser's zoom, leaves room for only a few words on a line. */
export function useLargeText(): boolean {
    return use(LargeTextContext)
}
