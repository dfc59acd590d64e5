import type { ReactNode } from 'react'
import { GuideScreen } from '../../screens/admin/guide/GuideScreen'
import { AdminOnly } from '../../screens/shell/AdminOnly'

export default function WelcomeRoute(): ReactNode {
    return (
        <AdminOnly>
            <GuideScreen />
        </AdminOnly>
    )
}
