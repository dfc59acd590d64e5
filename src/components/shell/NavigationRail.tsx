import { type ReactNode, use } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { usePalette } from '../../theme/paperThemes'
import { Logo } from '../Logo'
import { type Destination, DestinationsContext } from './destinations'
import { NavigationItem } from './NavigationItem'

function renderItem(destination: Destination): ReactNode {
    return <NavigationItem key={destination.href} destination={destination} />
}

interface NavigationRailProps {
    readonly end?: ReactNode
}

export function NavigationRail({ end }: NavigationRailProps): ReactNode {
    const { tabs, more, last } = use(DestinationsContext)
    const { card, hairline } = usePalette()
    const { top, bottom } = useSafeAreaInsets()
    return (
        <View
            role="navigation"
            className="w-rail border-r"
            style={{
                backgroundColor: card,
                borderColor: hairline,
                paddingTop: top,
                paddingBottom: bottom,
            }}
        >
            <View className="h-16 items-center justify-center">
                <Logo size={34} />
            </View>
            <ScrollView
                showsVerticalScrollIndicator={false}
                contentContainerClassName="grow"
            >
                <View role="tablist" className="grow px-1 pb-2">
                    {tabs.map(renderItem)}
                    {more.length > 0 && (
                        <View
                            className="mx-4 my-2 h-px"
                            style={{ backgroundColor: hairline }}
                        />
                    )}
                    {more.map(renderItem)}
                    <View className="grow" />
                    {last.map(renderItem)}
                </View>
            </ScrollView>
            {end ? <View className="items-center pb-3">{end}</View> : null}
        </View>
    )
}
