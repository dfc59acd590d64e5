import type { ReactNode } from 'react'
import { Panel } from '../../../components/Panel'
import { SectionTitle } from '../../../components/SectionTitle'

interface TitledPanelProps {
    readonly title: string
    readonly children: ReactNode
}

export function TitledPanel({ title, children }: TitledPanelProps): ReactNode {
    return (
        <Panel>
            <SectionTitle>{title}</SectionTitle>
            {children}
        </Panel>
    )
}
