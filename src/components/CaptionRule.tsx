import type { ReactNode } from 'react'
import { View } from 'react-native'
import { usePalette } from '../theme/paperThemes'
import type { Tone } from '../theme/tokens'
import { Words } from './Words'

interface CaptionRuleProps {
    readonly children: ReactNode
    readonly tone?: Tone
}

/** A hairline with a caption, between two rows of a timeline. */
export function CaptionRule({
    children,
    tone = 'neutral',
}: CaptionRuleProps): ReactNode {
    const rule = (
        <View
            className="h-px min-w-4 flex-1"
            style={{ backgroundColor: usePalette().hairline }}
        />
    )
    return (
        <View className="flex-row items-center gap-3">
            {rule}
            <Words
                variant="bodySmall"
                tone={tone}
                figures
                centred
                style={{ flexShrink: 1 }}
            >
                {children}
            </Words>
            {rule}
        </View>
    )
}
