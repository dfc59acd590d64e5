import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Words } from '../../components/Words'

interface PorchHeadingProps {
    readonly title: string
    readonly hint: string
}

export function PorchHeading({ title, hint }: PorchHeadingProps): ReactNode {
    return (
        <View className="gap-1">
            <Words role="heading" aria-level={1} variant="titleLarge">
                {title}
            </Words>
            <Words tone="neutral">{hint}</Words>
        </View>
    )
}
