import type { ReactNode } from 'react'
import { OrganisationScreen } from '../../screens/account/OrganisationScreen'
import { AdminOnly } from '../../screens/shell/AdminOnly'

export default function OrganisationRoute(): ReactNode {
    return (
        <AdminOnly>
            <OrganisationScreen />
        </AdminOnly>
    )
}
