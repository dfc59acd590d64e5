import type { ReactNode } from 'react'
import { TabShell } from '../../../../components/shell/TabShell'
import { FloatingSos } from '../../../../screens/emergency/sosPlaces'

export default function PatrolTabs(): ReactNode {
    return (
        <TabShell
            screens={['index', 'messages', 'history']}
            floating={<FloatingSos />}
        />
    )
}
