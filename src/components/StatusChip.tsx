import type { ReactNode } from 'react'
import { View } from 'react-native'
import { usePalette } from '../theme/paperThemes'
import type { Emblem } from './emblems'
import { Glyph } from './Glyph'
import { Words } from './Words'

interface StatusChipProps extends Emblem {
    readonly label: string
}

/** A status as an icon and a word as well as a colour. */
export function StatusChip({ icon, tone, label }: StatusChipProps): ReactNode {
    const { ink, fill } = usePalette()[tone]
    return (
        <View
            className="max-w-full flex-row items-center gap-1 rounded-lg px-2 py-1"
            style={{ backgroundColor: fill }}
        >
            <Glyph name={icon} size={14} color={ink} />
            <Words variant="labelMedium" tone={tone} style={{ flexShrink: 1 }}>
                {label}
            </Words>
        </View>
    )
}
