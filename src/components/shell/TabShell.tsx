import { Tabs, useNavigation } from 'expo-router'
import { DrawerActions } from 'expo-router/react-navigation'
import { type ReactNode, use } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { usePalette } from '../../theme/paperThemes'
import { useLargeText } from '../../theme/useLargeText'
import { useWide } from '../../theme/useWide'
import { PageSlotsContext } from './pageSlots'
import { DestinationsContext } from './destinations'
import { NavigationItem } from './NavigationItem'
import { TabScene } from './TabScene'

const MIN_LABELLED_TAB_WIDTH = 60

interface TabShellProps {
    /** The route files in the tabs' folder. */
    readonly screens: readonly string[]
    /** Floats over every tab, in place of what other pages have at the end of their header. Not with large text, of which it would cover too much. */
    readonly floating?: ReactNode
}

function TabBar(): ReactNode {
    const { tabs } = use(DestinationsContext)
    const { raised } = usePalette()
    const { bottom } = useSafeAreaInsets()
    const isCrowded =
        useWindowDimensions().width < tabs.length * MIN_LABELLED_TAB_WIDTH
    if (useWide()) return null
    return (
        <View
            role="tablist"
            className="flex-row pt-1"
            style={{ backgroundColor: raised, paddingBottom: bottom + 4 }}
        >
            {tabs.map((destination) => (
                <View
                    key={destination.href}
                    className={isCrowded ? 'grow' : 'flex-1'}
                >
                    <NavigationItem
                        destination={destination}
                        crowded={isCrowded}
                    />
                </View>
            ))}
        </View>
    )
}

export function TabShell({ screens, ...props }: TabShellProps): ReactNode {
    const floating = useLargeText() ? undefined : props.floating
    const navigation = useNavigation()
    const { notices, headerEnd } = use(PageSlotsContext)
    const openMenu = (): void => {
        navigation.dispatch(DrawerActions.openDrawer())
    }
    return (
        <PageSlotsContext
            value={{
                openMenu,
                floating,
                notices,
                headerEnd: floating ? undefined : headerEnd,
            }}
        >
            <Tabs
                activityEnabled
                screenLayout={({ children }) => <TabScene>{children}</TabScene>}
                tabBar={() => <TabBar />}
                screenOptions={{ headerShown: false }}
            >
                {screens.map((name) => (
                    <Tabs.Screen key={name} name={name} />
                ))}
            </Tabs>
        </PageSlotsContext>
    )
}
