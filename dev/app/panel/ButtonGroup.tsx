import type { ReactNode } from 'react'
import { View } from 'react-native'
import { AppText } from '../../../src/components/AppText'

interface ButtonGroupProps {
    readonly title: string
    readonly children: ReactNode
}

export function ButtonGroup({ title, children }: ButtonGroupProps): ReactNode {
    return (
        <View role="group" aria-label={title} className="gap-1.5">
            <AppText variant="labelMedium" tone="neutral">
                {title}
            </AppText>
            <View className="flex-row flex-wrap gap-1.5">{children}</View>
        </View>
    )
}
