import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from 'react-native-paper'
import { usePalette } from '../theme/paperThemes'
import { measures } from '../theme/tokens'
import type { Emblem } from './emblems'
import { Glyph } from './Glyph'
import { PressGuard } from './PressGuard'
import { Words } from './Words'

interface NoticeProps extends Emblem {
    readonly text: string
    readonly action?: { readonly label: string; readonly onPress: () => void }
}

/** A standing message in a tinted strip, with at most one way to put it right. */
export function Notice({ icon, tone, text, action }: NoticeProps): ReactNode {
    const { ink, fill } = usePalette()[tone]
    return (
        <View
            role={tone === 'bad' ? 'alert' : 'status'}
            aria-live="polite"
            className="flex-row flex-wrap items-center justify-end rounded-xl px-3"
            style={{ backgroundColor: fill }}
        >
            <View className="shrink grow basis-44 flex-row items-center gap-3 py-3">
                <Glyph name={icon} color={ink} />
                <Words tone={tone} style={{ flex: 1 }}>
                    {text}
                </Words>
            </View>
            {action && (
                <PressGuard subject={action.label}>
                    <Button
                        compact
                        textColor={ink}
                        contentStyle={{ minHeight: measures.target }}
                        onPress={action.onPress}
                    >
                        {action.label}
                    </Button>
                </PressGuard>
            )}
        </View>
    )
}
