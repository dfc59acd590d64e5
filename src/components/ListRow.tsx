import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { usePalette } from '../theme/paperThemes'
import { Touchable } from './Touchable'
import { AppText } from './AppText'

/** With less room than this for the text, what trails goes under it. */
const MIN_TEXT_WIDTH = 72

interface ListRowProps {
    readonly title: string
    readonly detail?: ReactNode
    readonly leading?: ReactNode
    /** In a row that can be pressed, this must not be a control itself. */
    readonly trailing?: ReactNode
    readonly selected?: boolean
    /** No taller than a touch target, for a panel that must show much at once. */
    readonly dense?: boolean
    readonly onPress?: () => void
}

/** An icon, two lines of text and a trailing element. Its highlight extends 8 points into the gutter. */
export function ListRow({
    title,
    detail,
    leading,
    trailing,
    selected,
    dense,
    onPress,
}: ListRowProps): ReactNode {
    const { primary } = usePalette()
    const { fontScale } = useWindowDimensions()
    const frame = {
        marginHorizontal: -8,
        borderRadius: 12,
        backgroundColor: selected ? primary.background : undefined,
    }
    const content = (
        <View
            className={`min-h-target flex-row items-center gap-3 px-2 ${dense ? 'py-1' : 'py-2'}`}
        >
            {leading}
            <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
                <View
                    className="shrink grow"
                    style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}
                >
                    <AppText variant="titleSmall" numberOfLines={2}>
                        {title}
                    </AppText>
                    {detail ? (
                        <AppText variant="bodySmall" tone="neutral">
                            {detail}
                        </AppText>
                    ) : null}
                </View>
                {trailing}
            </View>
        </View>
    )

    if (!onPress) return <View style={frame}>{content}</View>
    return (
        <Touchable borderless style={frame} onPress={onPress}>
            {content}
        </Touchable>
    )
}
