import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Panel } from '../../components/Panel'
import { SectionTitle } from '../../components/SectionTitle'

interface SettingsGroupProps {
    readonly title: string
    readonly children: ReactNode
}

export function SettingsGroup({
    title,
    children,
}: SettingsGroupProps): ReactNode {
    return (
        <View className="gap-2 pb-1">
            <SectionTitle>{title}</SectionTitle>
            <Panel>{children}</Panel>
        </View>
    )
}
