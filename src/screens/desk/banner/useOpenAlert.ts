import { router, usePathname } from 'expo-router'
import { useServices } from '../../../context/ServicesContext'
import { useWide } from '../../../theme/useWide'

/** Opens an alert from any screen: in the desk's panel where that is showing, and otherwise as a page. */
export function useOpenAlert(): (id: string) => void {
    const { selection } = useServices()
    const pathname = usePathname()
    const hasPanel = useWide() && pathname === '/desk'
    return (id) => {
        selection.select({ kind: 'alert', id })
        if (!hasPanel && pathname !== `/alert/${id}`)
            router.push(`/alert/${id}`)
    }
}
