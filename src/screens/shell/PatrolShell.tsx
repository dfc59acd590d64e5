import type { ReactNode } from 'react'
import { RoleShell } from '../../components/shell/RoleShell'

export function PatrolShell(): ReactNode {
    return (
        <RoleShell
            destinations={{
                tabs: [
                    { href: '/patrol', place: 'rounds', icon: 'routes' },
                    {
                        href: '/patrol/messages',
                        place: 'messages',
                        icon: 'message-text-outline',
                    },
                    {
                        href: '/patrol/history',
                        place: 'history',
                        icon: 'history',
                    },
                ],
                more: [
                    {
                        href: '/patrol/sync',
                        place: 'sync',
                        icon: 'cloud-sync-outline',
                    },
                ],
                last: [
                    {
                        href: '/patrol/settings',
                        place: 'settings',
                        icon: 'cog-outline',
                    },
                ],
            }}
        />
    )
}
