import { useWindowDimensions } from 'react-native'
import { sizes } from './tokens'

/** Whether there is room for the rail, and for a list beside its detail. */
export function useWide(): boolean {
    return useWindowDimensions().width >= sizes.wide
}
