import { type ReactNode, useDeferredValue } from 'react'
import { useStore } from 'zustand'
import { PressScope } from '../../components/PressGuard'
import type { Destination } from '../../components/shell/destinations'
import { RoleShell } from '../../components/shell/RoleShell'
import { useUnsentWork } from '../../context/patroller/useUnsentWork'
import { useServices } from '../../context/ServicesContext'
import { isActiveEmergency } from '../../stores/liveStore'
import { getUser } from '../../stores/sessionStore'
import { useWide } from '../../theme/useWide'
import { OfficeBanner } from '../desk/banner/OfficeBanner'
import { ConnectionChip } from '../desk/ConnectionChip'
import { SignedOutDesk } from '../desk/SignedOutDesk'
import { useUnreadCount } from '../messages/useUnreadCount'
import { AdminGuard } from './AdminGuard'

const ADMIN_DESTINATIONS: Destination[] = [
    { href: '/sites', labelKey: 'sites', icon: 'office-building-outline' },
    { href: '/plans', labelKey: 'plans', icon: 'calendar-clock-outline' },
    { href: '/people', labelKey: 'people', icon: 'account-multiple-outline' },
]

function SignedInOffice(): ReactNode {
    const isAdmin = useStore(
        useServices().session.store,
        (session) => getUser(session)?.role === 'admin',
    )
    const isWide = useWide()
    const unread = useUnreadCount()
    // Only a former patroller has any.
    const unsent = useUnsentWork().items
    const sync: Destination = {
        href: '/sync',
        labelKey: 'sync',
        icon: 'cloud-sync-outline',
        count: unsent,
    }
    const open = useDeferredValue(
        useStore(
            useServices().live.store,
            ({ alerts }) =>
                Object.values(alerts).filter(({ status }) => status === 'open')
                    .length,
        ),
    )
    return (
        <RoleShell
            screenLayout={(page) => <AdminGuard {...page} />}
            banner={<OfficeBanner />}
            headerEnd={!isWide && <ConnectionChip compact />}
            railEnd={<ConnectionChip compact />}
            destinations={{
                tabs: [
                    {
                        href: '/desk',
                        labelKey: 'desk',
                        icon: 'map-marker-radius',
                    },
                    {
                        href: '/alerts',
                        labelKey: 'alerts',
                        icon: 'bell-outline',
                        count: open,
                    },
                    { href: '/rounds', labelKey: 'rounds', icon: 'routes' },
                    {
                        href: '/messages',
                        labelKey: 'messages',
                        icon: 'message-text-outline',
                        count: unread,
                    },
                    {
                        href: '/reports',
                        labelKey: 'reports',
                        icon: 'chart-box-outline',
                    },
                ],
                more: [
                    {
                        href: '/welfare',
                        labelKey: 'welfare',
                        icon: 'heart-pulse',
                    },
                    ...(isAdmin ? ADMIN_DESTINATIONS : []),
                ],
                last: [
                    ...(unsent > 0 ? [sync] : []),
                    {
                        href: '/settings',
                        labelKey: 'settings',
                        icon: 'cog-outline',
                    },
                ],
            }}
        />
    )
}

/** The banner grows and shrinks as emergencies come and are answered, which moves all that lies below it. */
function BannerPressScope({
    children,
}: {
    readonly children: ReactNode
}): ReactNode {
    const bannerKey = useStore(useServices().live.store, ({ alerts }) => {
        const emergencies = Object.values(alerts).filter(isActiveEmergency)
        const open = emergencies.filter(({ status }) => status === 'open')
        return `${open.length} of ${emergencies.length}`
    })
    return <PressScope resetKey={bannerKey}>{children}</PressScope>
}

export function OfficeShell(): ReactNode {
    const hasExpired = useStore(
        useServices().session.store,
        ({ expired }) => expired,
    )
    return hasExpired ? (
        <SignedOutDesk />
    ) : (
        <BannerPressScope>
            <SignedInOffice />
        </BannerPressScope>
    )
}
