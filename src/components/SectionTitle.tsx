import type { ReactNode } from 'react'
import { AppText } from './AppText'

interface SectionTitleProps {
    readonly children: string
}

export function SectionTitle({ children }: SectionTitleProps): ReactNode {
    return (
        <AppText
            role="heading"
            aria-level={2}
            variant="titleSmall"
            tone="neutral"
        >
            {children}
        </AppText>
    )
}
