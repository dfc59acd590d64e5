import type { ReactNode } from 'react'
import { PersonScreen } from '../../../screens/people/PersonScreen'
import { AdminOnly } from '../../../screens/shell/AdminOnly'

export default function PersonRoute(): ReactNode {
    return (
        <AdminOnly>
            <PersonScreen />
        </AdminOnly>
    )
}
