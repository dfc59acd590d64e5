import { closureDates, closuresApi } from '@wardline/domain/plans/closures'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { DateField } from '../../../components/forms/DateField'
import { FormDialog } from '../../../components/forms/FormDialog'
import { useServices } from '../../../context/ServicesContext'
import { useDraft } from '../../../context/useDraft'
import { refreshPlanning } from '../shared/planningQueries'

interface ClosureDialogProps {
    readonly siteId: string
    readonly today: string
    readonly onDismiss: () => void
}

export function ClosureDialog({
    siteId,
    today,
    onDismiss,
}: ClosureDialogProps): ReactNode {
    const { t } = useTranslation()
    const { api, queries } = useServices()
    const draft = useDraft(closureDates, { from: today, to: today })
    const from = useController({ control: draft.control, name: 'from' })
    const to = useController({ control: draft.control, name: 'to' })

    function save(): void {
        draft.submit(async (body) => {
            await api.call(closuresApi.add, { params: { siteId }, body })
            await refreshPlanning(queries)
            onDismiss()
        })
    }

    return (
        <FormDialog
            title={t('schedule.closures.add')}
            text={t('schedule.closures.hint')}
            action={{
                label: t('schedule.closures.save'),
                busy: draft.saving,
                onPress: save,
            }}
            error={draft.failure}
            dirty={draft.unsaved}
            onDismiss={onDismiss}
        >
            {[from, to].map(
                ({ field: { name, value, onChange }, fieldState }) => (
                    <DateField
                        key={name}
                        label={t(`schedule.closures.${name}`)}
                        value={value}
                        error={fieldState.error?.message}
                        onChange={onChange}
                    />
                ),
            )}
        </FormDialog>
    )
}
