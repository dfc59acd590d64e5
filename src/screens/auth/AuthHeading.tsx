import type { ReactNode } from 'react'
import { View } from 'react-native'
import { AppText } from '../../components/AppText'

interface AuthHeadingProps {
    readonly title: string
    readonly hint: string
}

export function AuthHeading({ title, hint }: AuthHeadingProps): ReactNode {
    return (
        <View className="gap-1">
            <AppText role="heading" aria-level={1} variant="titleLarge">
                {title}
            </AppText>
            <AppText tone="neutral">{hint}</AppText>
        </View>
    )
}
