import { type ReactNode, type Ref, useState } from 'react'
import {
    RefreshControl,
    ScrollView,
    type ScrollViewInstance,
    View,
} from 'react-native'
import { usePalette } from '../../theme/paperThemes'

interface PageScrollProps {
    readonly children: ReactNode
    /** Scrolls above the column, with no gutter. */
    readonly head?: ReactNode
    /** Added to the column's own gutter and gaps. */
    readonly className?: string
    /** Turns on pull to refresh. */
    readonly onRefresh?: () => Promise<unknown>
    readonly ref?: Ref<ScrollViewInstance>
}

/** A scrolling column with the gutter around it. */
export function PageScroll({
    children,
    head,
    className = 'pb-gutter',
    onRefresh,
    ref,
}: PageScrollProps): ReactNode {
    const { primary, card } = usePalette()
    const [refreshing, setRefreshing] = useState(false)
    const pull = onRefresh && (
        <RefreshControl
            refreshing={refreshing}
            tintColor={primary.foreground}
            colors={[primary.foreground]}
            progressBackgroundColor={card}
            onRefresh={() => {
                setRefreshing(true)
                void onRefresh().finally(() => {
                    setRefreshing(false)
                })
            }}
        />
    )
    return (
        <ScrollView
            ref={ref}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow"
            refreshControl={pull}
        >
            {head}
            <View className={`grow gap-3 px-gutter ${className}`}>
                {children}
            </View>
        </ScrollView>
    )
}
