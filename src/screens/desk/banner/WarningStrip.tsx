import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { StatusStyle } from '../../../components/statusStyles'
import { Icon } from '../../../components/Icon'
import { PressGuard } from '../../../components/PressGuard'
import { AppText } from '../../../components/AppText'
import { BaseButton } from '../../../components/BaseButton'
import { StackingRow } from '../../../components/StackingRow'
import { usePalette } from '../../../theme/paperThemes'
import { useLargeText } from '../../../theme/useLargeText'

interface WarningStripProps extends StatusStyle {
    readonly text: string
    /** Follows the text, outside the live region, so it may update every second. */
    readonly detail?: ReactNode
    readonly detailLines?: number
    readonly actionLabel: string
    readonly onAction: () => void
}

/** A warning across the top of the desk, with one action that deals with it. */
export function WarningStrip({
    icon,
    tone,
    text,
    detail,
    detailLines,
    actionLabel,
    onAction,
}: WarningStripProps): ReactNode {
    const { foreground, background } = usePalette()[tone]
    const isLargeText = useLargeText()
    const action = (
        <PressGuard
            resetKey={actionLabel}
            style={
                isLargeText ? { alignItems: 'flex-end' } : { maxWidth: '50%' }
            }
        >
            <BaseButton
                compact
                label={actionLabel}
                colours={{ foreground }}
                onPress={onAction}
            />
        </PressGuard>
    )
    return (
        <View
            className="pl-gutter pr-2 wide:pl-8 wide:pr-6"
            style={{ backgroundColor: background }}
        >
            <StackingRow
                rowClassName="items-center gap-3 wide:gap-5"
                leading={
                    !isLargeText && (
                        <Icon name={icon} size={22} color={foreground} />
                    )
                }
                trailing={action}
            >
                <View
                    className={
                        isLargeText
                            ? 'pt-2'
                            : 'flex-row flex-wrap items-center gap-x-3 py-2'
                    }
                >
                    <AppText
                        role="status"
                        aria-live="polite"
                        variant="labelLarge"
                        tone={tone}
                        style={{ flexShrink: 1 }}
                    >
                        {text}
                    </AppText>
                    {detail ? (
                        <AppText
                            variant="bodySmall"
                            tone={tone}
                            tabular
                            numberOfLines={detailLines}
                            style={{ flexShrink: 1 }}
                        >
                            {detail}
                        </AppText>
                    ) : null}
                </View>
            </StackingRow>
        </View>
    )
}
