import { skipReason } from '@wardline/domain/rounds/api'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { ChoiceChips } from '../../components/forms/ChoiceChips'
import { FormDialog } from '../../components/forms/FormDialog'
import { TextField } from '../../components/forms/TextField'
import { useServices } from '../../context/ServicesContext'
import { useDraft } from '../../context/useDraft'

const skipForm = z.object({ reason: skipReason })

interface SkipDialogProps {
    readonly roundId: string
    readonly checkpoint: Checkpoint
    readonly text: string
    readonly actionLabel: string
    readonly onSkipped: () => void
    readonly onDismiss: () => void
}

export function SkipDialog({
    roundId,
    checkpoint,
    text,
    actionLabel,
    onSkipped,
    onDismiss,
}: SkipDialogProps): ReactNode {
    const { t } = useTranslation()
    const { patrol, devices } = useServices()
    const draft = useDraft(skipForm, { reason: '' })
    const typed = useWatch({ control: draft.control, name: 'reason' })
    const usual = (['blocked', 'unsafe', ...checkpoint.methods] as const).map(
        (cause): string => t(`patrol.skip.reasons.${cause}`),
    )

    function pick(reason: string): void {
        const isOwnText = typed.trim() !== '' && !usual.includes(typed)
        draft.form.setValue(
            'reason',
            isOwnText ? `${reason}. ${typed}` : reason,
            { shouldDirty: true, shouldValidate: true },
        )
    }

    function skip(): void {
        draft.submit(async ({ reason }) => {
            await patrol.skip(roundId, { checkpointId: checkpoint.id, reason })
            devices.system.haptic('warning')
            onSkipped()
        })
    }

    return (
        <FormDialog
            title={t('patrol.skip.title', { name: checkpoint.name })}
            text={text}
            error={draft.failure}
            dirty={draft.unsaved}
            action={{ label: actionLabel, busy: draft.saving, onPress: skip }}
            onDismiss={onDismiss}
        >
            <ChoiceChips
                label={t('patrol.skip.usual')}
                choices={usual.map((label) => ({ value: label, label }))}
                chosen={[typed]}
                onPick={pick}
            />
            <TextField
                multiline
                control={draft.control}
                name="reason"
                label={t('patrol.skip.reason')}
            />
        </FormDialog>
    )
}
