import type { Visit } from '@wardline/domain/rounds/schemas'
import type { SiteClock } from '@wardline/domain/time/siteClock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Prompt, type PromptAction } from '../forms/Prompt'
import { VisitEvidence } from './VisitEvidence'

interface VisitPromptProps {
    readonly visit: Visit
    readonly clock: SiteClock
    readonly action?: PromptAction
    readonly onDismiss: () => void
}

export function VisitPrompt({
    visit,
    clock,
    ...prompt
}: VisitPromptProps): ReactNode {
    const { t } = useTranslation()
    return (
        <Prompt
            title={visit.checkpoint.name}
            dismissLabel={t('common.close')}
            {...prompt}
        >
            <VisitEvidence visit={visit} clock={clock} />
        </Prompt>
    )
}
