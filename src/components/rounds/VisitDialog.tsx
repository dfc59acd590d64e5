import type { Visit } from '@wardline/domain/rounds/schemas'
import type { SiteClock } from '@wardline/domain/time/siteClock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FormDialog, type DialogAction } from '../forms/FormDialog'
import { VisitEvidence } from './VisitEvidence'

interface VisitDialogProps {
    readonly visit: Visit
    readonly clock: SiteClock
    readonly action?: DialogAction
    readonly onDismiss: () => void
}

export function VisitDialog({
    visit,
    clock,
    ...dialog
}: VisitDialogProps): ReactNode {
    const { t } = useTranslation()
    return (
        <FormDialog
            title={visit.checkpoint.name}
            dismissLabel={t('common.close')}
            {...dialog}
        >
            <VisitEvidence visit={visit} clock={clock} />
        </FormDialog>
    )
}
