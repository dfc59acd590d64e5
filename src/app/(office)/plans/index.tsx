import type { ReactNode } from 'react'
import { PlansScreen } from '../../../screens/admin/plans/PlansScreen'
import { AdminOnly } from '../../../screens/shell/AdminOnly'

export default function PlansRoute(): ReactNode {
    return (
        <AdminOnly>
            <PlansScreen />
        </AdminOnly>
    )
}
