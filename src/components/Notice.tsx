import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { usePalette } from '../theme/paperThemes'
import type { StatusStyle } from './statusStyles'
import { Icon } from './Icon'
import { PressGuard } from './PressGuard'
import { AppText } from './AppText'
import { BaseButton } from './BaseButton'

/** With less room than this for the text, the action goes under it. */
const MIN_TEXT_WIDTH = 176

export interface NoticeProps extends StatusStyle {
    readonly text: string
    readonly action?: { readonly label: string; readonly onPress: () => void }
}

/** A persistent inline message, with at most one action. */
export function Notice({ icon, tone, text, action }: NoticeProps): ReactNode {
    const { foreground, background } = usePalette()[tone]
    const { fontScale } = useWindowDimensions()
    return (
        <View
            role={tone === 'bad' ? 'alert' : 'status'}
            aria-live="polite"
            className="flex-row flex-wrap items-center justify-end rounded-xl px-3"
            style={{ backgroundColor: background }}
        >
            <View
                className="shrink grow flex-row items-center gap-3 py-3"
                style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}
            >
                <Icon name={icon} color={foreground} />
                <AppText tone={tone} style={{ flex: 1 }}>
                    {text}
                </AppText>
            </View>
            {action && (
                <PressGuard
                    resetKey={action.label}
                    style={{ maxWidth: '100%' }}
                >
                    <BaseButton compact colours={{ foreground }} {...action} />
                </PressGuard>
            )}
        </View>
    )
}
