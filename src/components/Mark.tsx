import type { ReactNode } from 'react'
import { View } from 'react-native'
import { SvgXml } from 'react-native-svg'
import { markSvg } from '../theme/mark'
import { usePalette } from '../theme/paperThemes'

interface MarkProps {
    readonly size: number
}

export function Mark({ size }: MarkProps): ReactNode {
    const { primary, onPrimary } = usePalette()
    return (
        <View aria-hidden>
            <SvgXml
                xml={markSvg(primary.ink, onPrimary)}
                width={size}
                height={size}
            />
        </View>
    )
}
