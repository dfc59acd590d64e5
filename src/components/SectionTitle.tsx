import type { ReactNode } from 'react'
import { Words } from './Words'

interface SectionTitleProps {
    readonly children: string
}

export function SectionTitle({ children }: SectionTitleProps): ReactNode {
    return (
        <Words
            role="heading"
            aria-level={2}
            variant="titleSmall"
            tone="neutral"
        >
            {children}
        </Words>
    )
}
