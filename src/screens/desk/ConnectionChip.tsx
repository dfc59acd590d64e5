import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '../../components/Icon'
import { StatusChip } from '../../components/StatusChip'
import { usePalette } from '../../theme/paperThemes'
import { CONNECTION_STYLES, useConnectionStatus } from './connectionStatus'

interface ConnectionChipProps {
    /** Only "Live" is spelt out. The longer words are in the banner anyway. */
    readonly tight?: boolean
}

export function ConnectionChip({ tight }: ConnectionChipProps): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const link = useConnectionStatus()
    const { icon, tone } = CONNECTION_STYLES[link]
    const label = t(`desk.connection.${link}`)
    return tight && link !== 'live' ? (
        <Icon
            name={icon}
            size={24}
            color={palette[tone].foreground}
            label={label}
        />
    ) : (
        <StatusChip icon={icon} tone={tone} label={label} />
    )
}
