import { useQuery } from '@tanstack/react-query'
import { MINUTE } from '@wardline/domain/time/units'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { RoleShell } from '../../components/shell/RoleShell'
import { useServices } from '../../context/ServicesContext'
import {
    isOutstanding,
    groupItems,
} from '../../services/patroller/outbox/writes'
import type { OutboxState } from '../../stores/outboxStore'
import { PinnedSos, SosSpacer } from '../emergency/sosPlacements'
import { useReturnToEmergency } from '../emergency/useReturnToEmergency'
import { useUnreadCount } from '../messages/useUnreadCount'
import { PatrolNotices } from '../sync/PatrolNotices'
import { WelfareNotice } from '../welfare/WelfareNotice'
import { useOpenNotification } from './useOpenNotification'
import { useOpenPrompt } from './useOpenPrompt'

// A track point is queued every few seconds, so it counts only while the outbox is stalled.
function countUnsent({ items, stall }: OutboxState): number {
    return groupItems(
        items.filter(
            (item) =>
                isOutstanding(item) &&
                (item.kind !== 'track' || stall !== null),
        ),
    ).length
}

export function PatrolShell(): ReactNode {
    const { outbox, todaysRounds } = useServices()
    const unsent = useStore(outbox.store, countUnsent)
    const unread = useUnreadCount()
    useReturnToEmergency()
    useOpenNotification()
    useOpenPrompt()
    // The list reaches 16 hours ahead, so whatever page is open, it is read again before the signal goes.
    useQuery({
        ...todaysRounds.query,
        refetchInterval: 10 * MINUTE,
        notifyOnChangeProps: [],
    })

    return (
        <RoleShell
            pinned={<PinnedSos />}
            headerEnd={<SosSpacer />}
            notices={
                <>
                    <PatrolNotices />
                    <WelfareNotice />
                </>
            }
            destinations={{
                tabs: [
                    { href: '/patrol', labelKey: 'rounds', icon: 'routes' },
                    {
                        href: '/patrol/messages',
                        labelKey: 'messages',
                        icon: 'message-text-outline',
                        count: unread,
                    },
                    {
                        href: '/patrol/history',
                        labelKey: 'history',
                        icon: 'history',
                    },
                ],
                more: [
                    {
                        href: '/patrol/timer',
                        labelKey: 'timer',
                        icon: 'timer-outline',
                    },
                    {
                        href: '/patrol/sync',
                        labelKey: 'sync',
                        icon: 'cloud-sync-outline',
                        count: unsent,
                    },
                ],
                last: [
                    {
                        href: '/patrol/settings',
                        labelKey: 'settings',
                        icon: 'cog-outline',
                    },
                ],
            }}
        />
    )
}
