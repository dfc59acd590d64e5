import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '../../../components/forms/FormDialog'
import { useServices } from '../../../context/ServicesContext'
import { ignoreNotFound } from '../../../services/apiError'
import { refreshPlanning } from './planningQueries'

interface DeleteDialogProps {
    readonly kind: 'sites' | 'checkpoints' | 'plans'
    readonly name: string
    /** What else it touches. */
    readonly children?: ReactNode
    readonly remove: () => Promise<unknown>
    readonly onDeleted?: () => void
    readonly onDismiss: () => void
}

export function DeleteDialog({
    kind,
    name,
    children,
    remove,
    onDeleted,
    onDismiss,
}: DeleteDialogProps): ReactNode {
    const { t } = useTranslation()
    const { queries, toast } = useServices()
    const deletion = useMutation({
        mutationFn: () => remove().catch(ignoreNotFound),
        onSuccess: async () => {
            toast(t(`admin.${kind}.deleted`))
            onDeleted?.()
            await refreshPlanning(queries)
            onDismiss()
        },
    })
    return (
        <FormDialog
            title={t('admin.deleteTitle', { name })}
            text={t(`admin.${kind}.deleteHint`)}
            error={deletion.error?.message}
            action={{
                label: t('common.delete'),
                destructive: true,
                busy: deletion.isPending,
                onPress: deletion.mutate,
            }}
            onDismiss={onDismiss}
        >
            {children}
        </FormDialog>
    )
}
