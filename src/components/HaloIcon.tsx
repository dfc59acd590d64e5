import type { ReactNode } from 'react'
import { View } from 'react-native'
import { usePalette } from '../theme/paperThemes'
import type { StatusStyle } from './statusStyles'
import { IconDisc } from './IconDisc'

interface HaloIconProps extends StatusStyle {
    readonly size?: number
}

const HALOS = [
    { share: 1, opacity: 0.1 },
    { share: 0.76, opacity: 0.2 },
]

/** The large icon in two halos that says what a screen is waiting for. */
export function HaloIcon({ icon, tone, size = 200 }: HaloIconProps): ReactNode {
    const { foreground, background } = usePalette()[tone]
    const isEmergency = tone === 'emergency'
    return (
        <View
            aria-hidden
            className="items-center justify-center"
            style={{ width: size, height: size }}
        >
            {HALOS.map(({ share, opacity }) => (
                <View
                    key={share}
                    className="absolute rounded-full"
                    style={{
                        width: size * share,
                        height: size * share,
                        opacity,
                        backgroundColor: isEmergency ? background : foreground,
                    }}
                />
            ))}
            <IconDisc
                icon={icon}
                tone={tone}
                solid={!isEmergency}
                size={size * 0.52}
            />
        </View>
    )
}
