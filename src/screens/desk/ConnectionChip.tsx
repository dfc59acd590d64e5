import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '../../components/Icon'
import { StatusChip } from '../../components/StatusChip'
import { usePalette } from '../../theme/paperThemes'
import { useLargeText } from '../../theme/useLargeText'
import { CONNECTION_STYLES, useConnectionStatus } from './connectionStatus'

interface ConnectionChipProps {
    /** Shows only an icon unless the status is "Live" and there is room for the word. The banner spells out the others. */
    readonly compact?: boolean
}

export function ConnectionChip({ compact }: ConnectionChipProps): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const status = useConnectionStatus()
    const { icon, tone } = CONNECTION_STYLES[status]
    const label = t(`desk.connection.${status}`)
    const isLargeText = useLargeText()
    return compact && (status !== 'live' || isLargeText) ? (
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
