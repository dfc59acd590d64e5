import type { ComponentProps, ReactNode } from 'react'
import { View } from 'react-native'
import Animated, { type AnimatedRef } from 'react-native-reanimated'
import { SiteMap } from '../../../components/map/SiteMap'
import { Page } from '../../../components/shell/Page'
import type { PageHeaderProps } from '../../../components/shell/PageHeader'
import { SplitView } from '../../../components/shell/SplitView'
import { useWide } from '../../../theme/useWide'
import { useShort } from '../../../theme/useShort'
import { MapFrame } from '../../../components/map/MapFrame'

const FORM_WIDTH = 500

export type ScrollRef = AnimatedRef<Animated.ScrollView>

interface MapPageProps extends PageHeaderProps {
    readonly map: ComponentProps<typeof SiteMap>
    readonly footer: ReactNode
    /** For a list that scrolls the page while a row is dragged. */
    readonly scrollRef?: ScrollRef
    readonly children: ReactNode
}

/** A form with its map: above it on a phone, and beside it on a monitor. In a short window they scroll together. */
export function MapPage({
    map,
    scrollRef,
    children,
    ...page
}: MapPageProps): ReactNode {
    const isWide = useWide()
    const isShort = useShort()
    const siteMap = <SiteMap {...map} controls={isWide} />
    return (
        <SplitView detail={siteMap} listWidth={FORM_WIDTH}>
            <Page bare {...page}>
                {/* A share of the height, so that it shrinks when the keyboard opens. */}
                {!isWide && !isShort && (
                    <View style={{ flex: 3 }}>{siteMap}</View>
                )}
                <View style={{ flex: 7 }}>
                    <Animated.ScrollView
                        ref={scrollRef}
                        keyboardShouldPersistTaps="handled"
                    >
                        <View
                            className={`gap-3 px-gutter pb-gutter ${isWide ? '' : 'pt-3'}`}
                        >
                            {!isWide && isShort && (
                                <MapFrame>{siteMap}</MapFrame>
                            )}
                            {children}
                        </View>
                    </Animated.ScrollView>
                </View>
            </Page>
        </SplitView>
    )
}
