import { type ReactNode, use } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { usePalette } from '../../theme/paperThemes'
import { Mark } from '../Mark'
import { type Destination, DestinationsContext } from './destinations'
import { NavPill } from './NavPill'

function pillFor(destination: Destination): ReactNode {
    return <NavPill key={destination.href} destination={destination} />
}

interface RailProps {
    readonly end?: ReactNode
}

export function Rail({ end }: RailProps): ReactNode {
    const { tabs, more, last } = use(DestinationsContext)
    const { card, hairline } = usePalette()
    const { top, bottom } = useSafeAreaInsets()
    return (
        <View
            role="navigation"
            className="w-[84px] border-r"
            style={{
                backgroundColor: card,
                borderColor: hairline,
                paddingTop: top,
                paddingBottom: bottom,
            }}
        >
            <View className="h-16 items-center justify-center">
                <Mark size={34} />
            </View>
            <ScrollView
                showsVerticalScrollIndicator={false}
                contentContainerClassName="grow"
            >
                <View role="tablist" className="grow px-1 pb-2">
                    {tabs.map(pillFor)}
                    {more.length > 0 && (
                        <View
                            className="mx-4 my-2 h-px"
                            style={{ backgroundColor: hairline }}
                        />
                    )}
                    {more.map(pillFor)}
                    <View className="grow" />
                    {last.map(pillFor)}
                </View>
            </ScrollView>
            {end ? <View className="items-center pb-3">{end}</View> : null}
        </View>
    )
}
