import type { ReactNode } from 'react'
import { View } from 'react-native'
import { HaloIcon } from '../../../components/HaloIcon'
import type { StatusStyle } from '../../../components/statusStyles'
import { AppText } from '../../../components/AppText'

export interface DeviceStatusProps extends StatusStyle {
    readonly title: string
    readonly hint: string
}

/** What a dialog is waiting for from the phone, or why it cannot come. */
export function DeviceStatus({
    title,
    hint,
    ...statusStyle
}: DeviceStatusProps): ReactNode {
    return (
        <View
            role="status"
            aria-live="polite"
            className="items-center gap-1 pt-2"
        >
            <HaloIcon size={144} {...statusStyle} />
            <AppText
                variant="titleMedium"
                centred
                tabular
                style={{ marginTop: 12 }}
            >
                {title}
            </AppText>
            <AppText tone="neutral" centred>
                {hint}
            </AppText>
        </View>
    )
}
