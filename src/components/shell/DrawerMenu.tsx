import { useDrawerStatus } from 'expo-router/drawer'
import { type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, ScrollView, View } from 'react-native'
import { Divider } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useMembership } from '../../context/useMembership'
import { useLargeText } from '../../theme/useLargeText'
import { CountBadge } from '../CountBadge'
import { IconDisc, getInitials } from '../IconDisc'
import { ListRow } from '../ListRow'
import { Logo } from '../Logo'
import { AppText } from '../AppText'
import {
    type Destination,
    DestinationsContext,
    useDestinationLink,
} from './destinations'
import { useOverlay } from './overlays'

interface DrawerMenuProps {
    readonly onClose: () => void
}

function MenuRow({
    destination,
    onClose,
}: DrawerMenuProps & { readonly destination: Destination }): ReactNode {
    const { label, navigate } = useDestinationLink(destination)
    return (
        <ListRow
            title={label}
            leading={<IconDisc icon={destination.icon} tone="neutral" />}
            trailing={<CountBadge count={destination.count} />}
            onPress={() => {
                onClose()
                navigate()
            }}
        />
    )
}

export function DrawerMenu({ onClose }: DrawerMenuProps): ReactNode {
    const { t } = useTranslation()
    const { user, organisation } = useMembership()
    const { more, last } = use(DestinationsContext)
    const { top } = useSafeAreaInsets()
    const role = t(`common.roles.${user.role}`)
    const isLargeText = useLargeText()
    const isOpen = useDrawerStatus() === 'open'
    useOverlay(isOpen)
    // A browser keeps a closed drawer beside the page, where the Tab key would still reach it.
    if (!isOpen && Platform.OS === 'web') return null

    return (
        <ScrollView
            style={{ marginTop: top }}
            contentContainerClassName="gap-2 p-gutter"
        >
            <View className="mb-2 flex-row items-center gap-3">
                <Logo size={36} />
                {!isLargeText && (
                    <AppText variant="titleLarge">
                        {t('common.appName')}
                    </AppText>
                )}
            </View>
            <ListRow
                title={user.displayName}
                detail={`${role} · ${organisation.name}`}
                leading={
                    <IconDisc
                        text={getInitials(user.displayName)}
                        tone="primary"
                    />
                }
            />
            <Divider />
            {[...more, ...last].map((destination) => (
                <MenuRow
                    key={destination.href}
                    destination={destination}
                    onClose={onClose}
                />
            ))}
        </ScrollView>
    )
}
