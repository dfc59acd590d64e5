import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewSiteScreen } from '../../../screens/admin/sites/NewSiteScreen'
import { AdminOnly } from '../../../screens/shell/AdminOnly'

export default function NewSiteRoute(): ReactNode {
    const { guided } = useLocalSearchParams<{ guided?: string }>()
    return (
        <AdminOnly>
            <NewSiteScreen guided={guided !== undefined} />
        </AdminOnly>
    )
}
