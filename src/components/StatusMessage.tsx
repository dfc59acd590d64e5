import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Tone } from '../theme/tokens'
import type { IconName } from './Icon'
import { IconDisc } from './IconDisc'
import { AppText } from './AppText'

interface StatusMessageProps {
    readonly icon: IconName
    readonly title: string
    readonly hint: string
    readonly tone?: Tone
    /** What to do next. */
    readonly children?: ReactNode
}

/** Shown in place of content: an empty list, or one that could not be loaded. */
export function StatusMessage({
    icon,
    title,
    hint,
    tone = 'primary',
    children,
}: StatusMessageProps): ReactNode {
    return (
        <View className="grow items-center justify-center gap-gutter px-gutter py-8">
            <IconDisc icon={icon} tone={tone} size={72} />
            <View className="w-full max-w-sm gap-1">
                <AppText variant="titleMedium" centred>
                    {title}
                </AppText>
                <AppText tone="neutral" centred>
                    {hint}
                </AppText>
            </View>
            {children}
        </View>
    )
}
