import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Words } from '../../../src/components/Words'

interface KeyGroupProps {
    readonly title: string
    readonly children: ReactNode
}

export function KeyGroup({ title, children }: KeyGroupProps): ReactNode {
    return (
        <View role="group" aria-label={title} className="gap-1.5">
            <Words variant="labelMedium" tone="neutral">
                {title}
            </Words>
            <View className="flex-row flex-wrap gap-1.5">{children}</View>
        </View>
    )
}
