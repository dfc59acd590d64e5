import { raiseRequest } from '@wardline/domain/alerts/sosApi'
import type { Named } from '@wardline/domain/api/fields'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { FormDialog } from '../../components/forms/FormDialog'
import { TextField } from '../../components/forms/TextField'
import { useServices } from '../../context/ServicesContext'
import { useSavedForm } from '../../context/useSavedDraft'

const raiseForm = raiseRequest.pick({ note: true })
const shape = z.object({ note: z.string() })

interface RaiseDialogProps {
    readonly patroller: Named
    readonly roundId: string | null
    readonly onDismiss: () => void
}

export function RaiseDialog({
    patroller: { id: patrollerId, name },
    roundId,
    onDismiss,
}: RaiseDialogProps): ReactNode {
    const { t } = useTranslation()
    const { alertActions, toast } = useServices()
    const form = useSavedForm(raiseForm, {
        subject: `raise.${patrollerId}`,
        shape,
        blank: { note: '' },
    })

    function raise(): void {
        form.submit(async ({ note }, clientId) => {
            const request = { clientId, patrollerId, roundId, note }
            const alert = await alertActions.raiseEmergency(request)
            if (alert.note !== note) toast(t('causes.raise.joined', { name }))
            onDismiss()
            router.push(`/alert/${alert.id}`)
        })
    }

    return (
        <FormDialog
            title={t('causes.raise.title', { name })}
            text={t('causes.raise.text')}
            action={{
                label: t('causes.raise.action'),
                destructive: true,
                busy: form.saving,
                onPress: raise,
            }}
            error={form.failure}
            dirty={!form.isBlank}
            onDismiss={onDismiss}
        >
            <TextField
                autoFocus
                multiline
                control={form.control}
                name="note"
                label={t('causes.raise.label')}
                hint={t('causes.raise.hint')}
            />
        </FormDialog>
    )
}
