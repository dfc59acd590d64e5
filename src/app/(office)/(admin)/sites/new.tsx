import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { onDemand } from '../../../../screens/onDemand/onDemand'

const NewSiteScreen = onDemand((screens) => screens.NewSiteScreen)

export default function NewSiteRoute(): ReactNode {
    const { guided } = useLocalSearchParams<{ guided?: string }>()
    return <NewSiteScreen guided={guided !== undefined} />
}
