import { Drawer } from 'expo-router/drawer'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { usePalette } from '../../theme/paperThemes'
import { useWide } from '../../theme/useWide'
import { DrawerMenu } from './DrawerMenu'

const WIDTH = 288
/** What stays uncovered, for the tap that closes it. */
const MIN_MARGIN = 24

/** The drawer over a role's tabs. */
export function DrawerShell(): ReactNode {
    const { t } = useTranslation()
    const { card } = usePalette()
    const isWide = useWide()
    const { width, fontScale } = useWindowDimensions()
    return (
        <Drawer
            drawerContent={({ navigation }) => (
                <DrawerMenu
                    onClose={() => {
                        navigation.closeDrawer()
                    }}
                />
            )}
            screenOptions={{
                headerShown: false,
                drawerType: 'front',
                swipeEnabled: !isWide,
                overlayAccessibilityLabel: t('common.close'),
                drawerStyle: {
                    backgroundColor: card,
                    width: Math.min(
                        WIDTH * Math.max(1, fontScale),
                        width - MIN_MARGIN * fontScale,
                    ),
                },
            }}
        >
            <Drawer.Screen name="(tabs)" />
        </Drawer>
    )
}
