import type { ReactNode } from 'react'
import { SitesScreen } from '../../../screens/admin/sites/SitesScreen'
import { AdminOnly } from '../../../screens/shell/AdminOnly'

export default function SitesRoute(): ReactNode {
    return (
        <AdminOnly>
            <SitesScreen />
        </AdminOnly>
    )
}
