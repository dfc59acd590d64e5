import type { ReactNode } from 'react'
import { SplitView } from '../../components/shell/SplitView'

/** Wide enough for a round's name and the end of its header. */
export const PATROL_PANE_WIDTH = 440

interface MapSplitViewProps {
    readonly children: ReactNode
    readonly map: ReactNode
}

/** A patroller's page, with its map beside it on a wide screen. */
export function MapSplitView({ children, map }: MapSplitViewProps): ReactNode {
    return (
        <SplitView listWidth={PATROL_PANE_WIDTH} detail={map}>
            {children}
        </SplitView>
    )
}
