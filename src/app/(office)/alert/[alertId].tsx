import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { AlertScreen } from '../../../screens/alerts/details/AlertScreen'

export default function AlertRoute(): ReactNode {
    const { alertId } = useLocalSearchParams<{ alertId: string }>()
    return <AlertScreen alertId={alertId} />
}
