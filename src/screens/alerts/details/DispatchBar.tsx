import type { Alert, AlertDetails } from '@wardline/domain/alerts/schemas'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { usePalette } from '../../../theme/paperThemes'
import { DispatchDetails } from './DispatchDetails'
import { SiteInstructions } from './SiteInstructions'

interface DispatchBarProps {
    readonly alert: Alert
    readonly details: AlertDetails | undefined
}

/** Under an emergency's large map, which leaves the panel room for every contact and helper without scrolling. */
export function DispatchBar(props: DispatchBarProps): ReactNode {
    const { card, hairline } = usePalette()
    return (
        <View
            className="max-h-[45%] border-t"
            style={{ backgroundColor: card, borderColor: hairline }}
        >
            <ScrollView tabIndex={0}>
                <View className="flex-row flex-wrap gap-x-8 px-gutter py-2">
                    <View className="shrink grow basis-64">
                        <DispatchDetails {...props} />
                    </View>
                    <SiteInstructions
                        {...props}
                        className="shrink grow basis-56 py-1.5"
                    />
                </View>
            </ScrollView>
        </View>
    )
}
