import { Drawer } from 'expo-router/drawer'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { usePalette } from '../../theme/paperThemes'
import { useWide } from '../../theme/useWide'
import { DrawerMenu } from './DrawerMenu'

/** The drawer over a role's tabs. */
export function DrawerShell(): ReactNode {
    const { t } = useTranslation()
    const { card } = usePalette()
    const isWide = useWide()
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
                drawerStyle: { backgroundColor: card, width: 288 },
            }}
        >
            <Drawer.Screen name="(tabs)" />
        </Drawer>
    )
}
