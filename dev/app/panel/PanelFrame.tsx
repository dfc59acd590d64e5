import { type ReactNode, useState } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { Icon } from '../../../src/components/Icon'
import { IconAction } from '../../../src/components/IconAction'
import { AppText } from '../../../src/components/AppText'
import { sizes } from '../../../src/theme/tokens'
import { Dock } from './Dock'

const TAB_HEIGHT = 28
const COMPACT_HEIGHT = 104
const SIDE_WIDTH = 340

interface PanelFrameProps {
    readonly title: string
    readonly status: string
    readonly isOpen: boolean
    readonly onOpenChange: (isOpen: boolean) => void
    /** Buttons that stay visible in a narrow window, where the rest is collapsed. */
    readonly shortcuts?: ReactNode
    readonly children: ReactNode
}

export function PanelFrame({
    title,
    status,
    isOpen,
    onOpenChange,
    shortcuts,
    children,
}: PanelFrameProps): ReactNode {
    const { width, height } = useWindowDimensions()
    const [wantsAll, setWantsAll] = useState(false)
    const isBeside = width - SIDE_WIDTH >= sizes.wide
    const canShrink = !isBeside && Boolean(shortcuts)
    const showsAll = wantsAll || !canShrink
    const heightBelow = showsAll ? Math.round(height * 0.42) : COMPACT_HEIGHT

    if (!isOpen)
        return (
            <Dock label={title} edge="bottom" size={TAB_HEIGHT}>
                <TouchableRipple
                    role="button"
                    aria-expanded={false}
                    style={{ flex: 1 }}
                    onPress={() => {
                        onOpenChange(true)
                    }}
                >
                    <View className="flex-1 flex-row items-center justify-center gap-1.5">
                        <Icon name="flask-outline" size={14} />
                        <AppText variant="labelMedium" tone="neutral">
                            {title}
                        </AppText>
                        <Icon name="chevron-up" size={16} />
                    </View>
                </TouchableRipple>
            </Dock>
        )

    return (
        <Dock
            label={title}
            edge={isBeside ? 'right' : 'bottom'}
            size={isBeside ? SIDE_WIDTH : heightBelow}
        >
            <View
                className="flex-row items-center pl-gutter pr-1"
                style={{ height: isBeside ? 64 : 50 }}
            >
                <View className="flex-1">
                    <AppText variant="titleSmall">{title}</AppText>
                    <AppText
                        variant="bodySmall"
                        tone="neutral"
                        numberOfLines={1}
                    >
                        {status}
                    </AppText>
                </View>
                {canShrink && (
                    <IconAction
                        icon={wantsAll ? 'chevron-down' : 'tune-variant'}
                        size={20}
                        label={wantsAll ? 'Fewer controls' : 'More controls'}
                        onPress={() => {
                            setWantsAll(!wantsAll)
                        }}
                    />
                )}
                <IconAction
                    icon="close"
                    size={20}
                    label="Fold the panel away"
                    onPress={() => {
                        onOpenChange(false)
                    }}
                />
            </View>
            {shortcuts ? (
                <View className="flex-row gap-2 px-gutter pb-2">
                    {shortcuts}
                </View>
            ) : null}
            {showsAll && (
                <ScrollView contentContainerClassName="gap-3 px-gutter pb-4 pt-1">
                    {children}
                </ScrollView>
            )}
        </Dock>
    )
}
