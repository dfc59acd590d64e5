import { roundsApi } from '@wardline/domain/rounds/api'
import { scheduleApi } from '@wardline/domain/rounds/scheduleApi'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '../../../components/forms/FormDialog'
import { TextField } from '../../../components/forms/TextField'
import { useServices } from '../../../context/ServicesContext'
import { useDraft } from '../../../context/useDraft'
import { useFormats } from '../../../i18n/formats'

interface CancelRoundDialogProps {
    readonly round: RoundSummary
    readonly onDismiss: () => void
}

export function CancelRoundDialog({
    round,
    onDismiss,
}: CancelRoundDialogProps): ReactNode {
    const { t } = useTranslation()
    const { dayAndTime } = useFormats()
    const { api, board, queries, toast } = useServices()
    const draft = useDraft(scheduleApi.cancel.body, { reason: '' })

    function cancel(): void {
        draft.submit(async (body) => {
            const params = { roundId: round.id }
            board.applyRound(
                await api.call(scheduleApi.cancel, { params, body }),
            )
            await queries.refresh(roundsApi.read)
            toast(t('schedule.cancel.done'))
            onDismiss()
        })
    }

    return (
        <FormDialog
            title={t('schedule.cancel.title', { round: round.name })}
            text={t('schedule.cancel.hint', {
                site: round.site.name,
                when: dayAndTime(round.scheduledStart, round.clock),
            })}
            action={{
                label: t('schedule.cancel.action'),
                destructive: true,
                busy: draft.saving,
                onPress: cancel,
            }}
            dismissLabel={t('schedule.cancel.keep')}
            error={draft.failure}
            dirty={draft.unsaved}
            onDismiss={onDismiss}
        >
            <TextField
                autoFocus
                multiline
                control={draft.control}
                name="reason"
                label={t('reports.columns.reason')}
                hint={t('schedule.cancel.reasonHint')}
            />
        </FormDialog>
    )
}
