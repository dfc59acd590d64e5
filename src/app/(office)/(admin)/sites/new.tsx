import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewSiteScreen } from '../../../../screens/admin/sites/NewSiteScreen'

export default function NewSiteRoute(): ReactNode {
    const { guided } = useLocalSearchParams<{ guided?: string }>()
    return <NewSiteScreen guided={guided !== undefined} />
}
