import type { ReactNode } from 'react'
import { View } from 'react-native'
import { usePalette } from '../theme/paperThemes'
import type { StatusStyle } from './statusStyles'
import { Icon } from './Icon'
import { AppText } from './AppText'

interface StatusChipProps extends StatusStyle {
    readonly label: string
}

/** A status as an icon and a word as well as a colour. */
export function StatusChip({ icon, tone, label }: StatusChipProps): ReactNode {
    const { foreground, background } = usePalette()[tone]
    return (
        <View
            className="max-w-full flex-row items-center gap-1 rounded-lg px-2 py-1"
            style={{ backgroundColor: background }}
        >
            <Icon name={icon} size={14} color={foreground} />
            <AppText
                variant="labelMedium"
                tone={tone}
                style={{ flexShrink: 1 }}
            >
                {label}
            </AppText>
        </View>
    )
}
