import type { ReactNode } from 'react'
import { TabShell } from '../../../../components/shell/TabShell'

export default function OfficeTabs(): ReactNode {
    return (
        <TabShell
            screens={['desk', 'alerts', 'rounds', 'messages', 'reports']}
        />
    )
}
