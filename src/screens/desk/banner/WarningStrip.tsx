import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from 'react-native-paper'
import type { Emblem } from '../../../components/emblems'
import { Glyph } from '../../../components/Glyph'
import { PressGuard } from '../../../components/PressGuard'
import { Words } from '../../../components/Words'
import { usePalette } from '../../../theme/paperThemes'
import { measures } from '../../../theme/tokens'

interface WarningStripProps extends Emblem {
    readonly text: string
    /** Follows the text. It may tick, since a screen reader is not told when it changes. */
    readonly aside?: ReactNode
    readonly remedy: string
    readonly onRemedy: () => void
}

/** Something that is wrong with the desk itself, with one press to put it right. */
export function WarningStrip({
    icon,
    tone,
    text,
    aside,
    remedy,
    onRemedy,
}: WarningStripProps): ReactNode {
    const { ink, fill } = usePalette()[tone]
    return (
        <View
            className="flex-row items-center gap-3 pl-gutter pr-2 wide:gap-5 wide:pl-8 wide:pr-6"
            style={{ backgroundColor: fill }}
        >
            <Glyph name={icon} size={22} color={ink} />
            <View className="flex-1 flex-row flex-wrap items-center gap-x-3 py-2">
                <Words
                    role="status"
                    aria-live="polite"
                    variant="labelLarge"
                    tone={tone}
                    style={{ flexShrink: 1 }}
                >
                    {text}
                </Words>
                {aside ? (
                    <Words variant="bodySmall" tone={tone} figures>
                        {aside}
                    </Words>
                ) : null}
            </View>
            <PressGuard subject={remedy}>
                <Button
                    compact
                    textColor={ink}
                    contentStyle={{ minHeight: measures.target }}
                    onPress={onRemedy}
                >
                    {remedy}
                </Button>
            </PressGuard>
        </View>
    )
}
