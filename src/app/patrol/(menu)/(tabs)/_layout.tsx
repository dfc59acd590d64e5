import type { ReactNode } from 'react'
import { TabShell } from '../../../../components/shell/TabShell'
import { SosButton } from '../../../../screens/emergency/SosButton'

export default function PatrolTabs(): ReactNode {
    return (
        <TabShell
            screens={['index', 'messages', 'history']}
            floating={<SosButton floating />}
        />
    )
}
