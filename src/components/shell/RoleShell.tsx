import { Stack, usePathname } from 'expo-router'
import type { ComponentProps, ReactNode } from 'react'
import { View } from 'react-native'
import { Portal } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { useServices } from '../../context/ServicesContext'
import { MembershipContext } from '../../context/useMembership'
import { useWide } from '../../theme/useWide'
import { PressScope } from '../PressGuard'
import { ToastHost } from '../ToastHost'
import {
    type PageSlots,
    PageSlotsContext,
    DialogTopInsetContext,
} from './pageSlots'
import { type Destinations, DestinationsContext } from './destinations'
import { useIsOverlaid } from './overlays'
import { NavigationRail } from './NavigationRail'

const PINNED_HEIGHT = 56

interface PageStackProps {
    /** Wraps each page of the stack. */
    readonly screenLayout?: ComponentProps<typeof Stack>['screenLayout']
}

interface RoleShellProps
    extends PageStackProps, Pick<PageSlots, 'headerEnd' | 'notices'> {
    readonly destinations: Destinations
    /** Lies across the top of every page. No dialog covers it, and it keeps clear of the status bar itself. */
    readonly banner?: ReactNode
    /** Lies over the header of every page, and over every dialog. */
    readonly pinned?: ReactNode
    readonly railEnd?: ReactNode
}

/** A page ignores presses for a moment after a dialog or another page uncovers it, as it does after opening. */
function PageStack({ screenLayout }: PageStackProps): ReactNode {
    return (
        <PressScope resetKey={[usePathname(), useIsOverlaid()].join()}>
            <Stack
                screenLayout={screenLayout}
                screenOptions={{ headerShown: false }}
            />
        </PressScope>
    )
}

/** A role's stack of pages, with the rail beside it on a wide screen. */
export function RoleShell({
    destinations,
    banner,
    pinned,
    railEnd,
    headerEnd,
    notices,
    screenLayout,
}: RoleShellProps): ReactNode {
    const membership = useStore(
        useServices().session.store,
        ({ account }) => account?.membership,
    )
    const isWide = useWide()
    const pathname = usePathname()
    const onRail = [...destinations.more, ...destinations.last].some(
        ({ href }) => href === pathname,
    )
    if (!membership) return null

    return (
        <MembershipContext value={membership}>
            <DestinationsContext value={destinations}>
                <PageSlotsContext value={{ headerEnd, notices, onRail }}>
                    <View key={membership.user.id} className="flex-1">
                        {banner}
                        <SafeAreaProvider>
                            {pinned}
                            <DialogTopInsetContext
                                value={pinned ? PINNED_HEIGHT : 0}
                            >
                                <Portal.Host>
                                    <View className="flex-1 flex-row">
                                        {isWide && (
                                            <NavigationRail end={railEnd} />
                                        )}
                                        <View
                                            role="main"
                                            className="flex-1 overflow-hidden"
                                        >
                                            <PageStack
                                                screenLayout={screenLayout}
                                            />
                                        </View>
                                    </View>
                                </Portal.Host>
                            </DialogTopInsetContext>
                            <ToastHost />
                        </SafeAreaProvider>
                    </View>
                </PageSlotsContext>
            </DestinationsContext>
        </MembershipContext>
    )
}
