import type { ReactNode } from 'react'
import { View } from 'react-native'
import { SvgXml } from 'react-native-svg'
import { createLogoSvg } from '../theme/logo'
import { usePalette } from '../theme/paperThemes'

interface LogoProps {
    readonly size: number
}

export function Logo({ size }: LogoProps): ReactNode {
    const { primary, onPrimary } = usePalette()
    return (
        <View aria-hidden>
            <SvgXml
                xml={createLogoSvg(primary.foreground, onPrimary)}
                width={size}
                height={size}
            />
        </View>
    )
}
