import {
    type ComponentRef,
    type ReactNode,
    type RefObject,
    useRef,
} from 'react'
import { type ScrollViewInstance, View } from 'react-native'

interface ScrollIntoViewProps {
    /** With none, nothing scrolls. */
    readonly scrollRef?: RefObject<ScrollViewInstance | null>
    readonly children: ReactNode
}

/** Scrolls to the start of its children once, when they appear. */
export function ScrollIntoView({
    scrollRef,
    children,
}: ScrollIntoViewProps): ReactNode {
    const view = useRef<ComponentRef<typeof View>>(null)
    const hasAppeared = useRef(false)

    function onLayout(): void {
        const content = scrollRef?.current?.getInnerViewRef()
        if (content && !hasAppeared.current)
            view.current?.measureLayout(content, (_, y) => {
                scrollRef?.current?.scrollTo({ y, animated: false })
            })
        hasAppeared.current = true
    }

    return (
        <View ref={view} onLayout={onLayout}>
            {children}
        </View>
    )
}
