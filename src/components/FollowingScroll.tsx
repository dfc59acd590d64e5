import { type ReactNode, useEffect, useRef } from 'react'
import {
    type NativeScrollEvent,
    ScrollView,
    type ScrollViewInstance,
    View,
} from 'react-native'

/** Scrolled back further than this, the last line is out of sight. */
const END_THRESHOLD = 40

interface FollowingScrollProps {
    readonly label: string
    /** Keeps the end in view. Setting it scrolls there. */
    readonly isFollowing: boolean
    /** The user has scrolled back, or to the end again. */
    readonly onFollow: (isFollowing: boolean) => void
    /** Added to the column's own gutter and gaps. */
    readonly className?: string
    readonly children: ReactNode
}

/** A log that grows at its end. */
export function FollowingScroll({
    label,
    isFollowing,
    onFollow,
    className = '',
    children,
}: FollowingScrollProps): ReactNode {
    const scrollView = useRef<ScrollViewInstance>(null)
    const lastOffset = useRef(0)

    function keepAtEnd(): void {
        if (isFollowing) scrollView.current?.scrollToEnd({ animated: false })
    }

    function onScroll({
        contentOffset: { y },
        contentSize,
        layoutMeasurement,
    }: NativeScrollEvent): void {
        if (contentSize.height - layoutMeasurement.height - y < END_THRESHOLD)
            onFollow(true)
        // New lines also put the end out of sight, but only the user scrolls upwards.
        else if (y < lastOffset.current) onFollow(false)
        lastOffset.current = y
    }

    useEffect(keepAtEnd, [isFollowing])

    return (
        <ScrollView
            ref={scrollView}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            style={{ flex: 1 }}
            contentContainerClassName="grow"
            onLayout={keepAtEnd}
            onContentSizeChange={keepAtEnd}
            onScroll={({ nativeEvent }) => {
                onScroll(nativeEvent)
            }}
        >
            <View
                role="log"
                aria-label={label}
                className={`grow gap-2 px-gutter py-1 ${className}`}
            >
                {children}
            </View>
        </ScrollView>
    )
}
