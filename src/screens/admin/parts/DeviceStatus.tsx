import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Beacon } from '../../../components/Beacon'
import type { Emblem } from '../../../components/emblems'
import { Words } from '../../../components/Words'

export interface DeviceStatusProps extends Emblem {
    readonly title: string
    readonly hint: string
}

/** What a prompt is waiting for from the phone, or why it cannot come. */
export function DeviceStatus({
    title,
    hint,
    ...emblem
}: DeviceStatusProps): ReactNode {
    return (
        <View
            role="status"
            aria-live="polite"
            className="items-center gap-1 pt-2"
        >
            <Beacon size={144} {...emblem} />
            <Words
                variant="titleMedium"
                centred
                figures
                style={{ marginTop: 12 }}
            >
                {title}
            </Words>
            <Words tone="neutral" centred>
                {hint}
            </Words>
        </View>
    )
}
