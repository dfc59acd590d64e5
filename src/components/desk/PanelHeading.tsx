import type { ReactNode } from 'react'
import { View } from 'react-native'
import { AppText } from '../AppText'
import { StackingRow } from '../StackingRow'
import { useLargeText } from '../../theme/useLargeText'
import { ClosePanelButton } from './ClosePanelButton'

interface PanelHeadingProps {
    readonly leading?: ReactNode
    readonly title: string
    readonly detail?: string
    readonly action?: ReactNode
    readonly onClose?: () => void
}

export function PanelHeading({
    leading,
    title,
    detail,
    action,
    onClose,
}: PanelHeadingProps): ReactNode {
    const isLargeText = useLargeText()
    const closeButton = onClose && (
        <View className="-mx-3">
            <ClosePanelButton onPress={onClose} />
        </View>
    )
    return (
        <StackingRow
            rowClassName="min-h-target items-center gap-3"
            stackClassName="gap-2"
            leading={!isLargeText && leading}
            trailing={
                <>
                    {action}
                    {closeButton}
                </>
            }
        >
            <AppText role="heading" aria-level={2} variant="titleMedium">
                {title}
            </AppText>
            {detail ? (
                <AppText variant="bodySmall" tone="neutral">
                    {detail}
                </AppText>
            ) : null}
        </StackingRow>
    )
}
