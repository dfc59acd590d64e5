import type { ReactNode } from 'react'
import { View } from 'react-native'
import { usePalette } from '../theme/paperThemes'
import type { Tone } from '../theme/tokens'
import { AppText } from './AppText'

interface CaptionDividerProps {
    readonly children: ReactNode
    readonly tone?: Tone
}

/** A hairline with a caption, between two rows of a timeline. */
export function CaptionDivider({
    children,
    tone = 'neutral',
}: CaptionDividerProps): ReactNode {
    const line = (
        <View
            className="h-px min-w-4 flex-1"
            style={{ backgroundColor: usePalette().hairline }}
        />
    )
    return (
        <View className="flex-row items-center gap-3">
            {line}
            <AppText
                variant="bodySmall"
                tone={tone}
                tabular
                centred
                style={{ flexShrink: 1 }}
            >
                {children}
            </AppText>
            {line}
        </View>
    )
}
