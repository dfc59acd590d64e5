import type { ReactNode } from 'react'
import { View } from 'react-native'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { Panel } from '../../components/Panel'
import { StatusChip } from '../../components/StatusChip'
import type { SosStep } from './sosSteps'

interface SosStepListProps {
    readonly steps: readonly SosStep[]
}

export function SosStepList({ steps }: SosStepListProps): ReactNode {
    return (
        <Panel className="px-gutter py-2">
            {steps.map(({ title, detail, ...statusStyle }) => (
                <ListRow
                    key={title}
                    title={title}
                    detail={detail}
                    leading={<IconDisc {...statusStyle} />}
                />
            ))}
        </Panel>
    )
}

/** The same steps, without their details. */
export function SosStepLine({ steps }: SosStepListProps): ReactNode {
    return (
        <View className="flex-row flex-wrap gap-1">
            {steps.map(({ title, icon, tone }) => (
                <StatusChip key={title} icon={icon} tone={tone} label={title} />
            ))}
        </View>
    )
}
