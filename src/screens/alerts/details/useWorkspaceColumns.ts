import { useWindowDimensions } from 'react-native'
import { sizes } from '../../../theme/tokens'
import { useWide } from '../../../theme/useWide'

const MIN_MAP_WIDTH = 320

/** The map, the details and the log side by side; the map inside the details; or the details and the log as tabs. */
export type WorkspaceColumns = 3 | 2 | 1

/** How many of an emergency's columns fit beside the rail and a list of this width. */
export function useWorkspaceColumns(listWidth = 0): WorkspaceColumns {
    const rail = useWide() ? sizes.rail : 0
    const spare =
        useWindowDimensions().width - rail - listWidth - 2 * sizes.pane
    if (spare >= MIN_MAP_WIDTH) return 3
    return spare >= 0 ? 2 : 1
}
