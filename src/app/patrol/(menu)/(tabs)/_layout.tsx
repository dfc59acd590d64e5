import type { ReactNode } from 'react'
import { TabShell } from '../../../../components/shell/TabShell'

export default function PatrolTabs(): ReactNode {
    return <TabShell screens={['index', 'messages', 'history']} />
}
