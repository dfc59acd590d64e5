import type { ReactNode } from 'react'
import { TabShell } from '../../../../components/shell/TabShell'
import { FloatingSos } from '../../../../screens/emergency/sosPlacements'

export default function PatrolTabs(): ReactNode {
    return (
        <TabShell
            screens={['index', 'messages', 'history']}
            floating={<FloatingSos />}
        />
    )
}
