import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import type { Destination } from '../../components/shell/destinations'
import { RoleShell } from '../../components/shell/RoleShell'
import { useServices } from '../../context/ServicesContext'
import { userOf } from '../../stores/sessionStore'

const ADMINISTRATION: Destination[] = [
    { href: '/sites', place: 'sites', icon: 'office-building-outline' },
    { href: '/plans', place: 'plans', icon: 'calendar-clock-outline' },
    { href: '/people', place: 'people', icon: 'account-multiple-outline' },
]

export function OfficeShell(): ReactNode {
    const isAdmin = useStore(
        useServices().session.store,
        (session) => userOf(session)?.role === 'admin',
    )
    return (
        <RoleShell
            destinations={{
                tabs: [
                    { href: '/desk', place: 'desk', icon: 'map-marker-radius' },
                    { href: '/alerts', place: 'alerts', icon: 'bell-outline' },
                    { href: '/rounds', place: 'rounds', icon: 'routes' },
                    {
                        href: '/messages',
                        place: 'messages',
                        icon: 'message-text-outline',
                    },
                    {
                        href: '/reports',
                        place: 'reports',
                        icon: 'chart-box-outline',
                    },
                ],
                more: isAdmin ? ADMINISTRATION : [],
                last: [
                    {
                        href: '/settings',
                        place: 'settings',
                        icon: 'cog-outline',
                    },
                ],
            }}
        />
    )
}
