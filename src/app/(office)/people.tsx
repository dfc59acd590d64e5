import type { ReactNode } from 'react'
import { PeopleScreen } from '../../screens/people/PeopleScreen'
import { AdminOnly } from '../../screens/shell/AdminOnly'

export default function PeopleRoute(): ReactNode {
    return (
        <AdminOnly>
            <PeopleScreen />
        </AdminOnly>
    )
}
