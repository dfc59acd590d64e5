import { useMutation } from '@tanstack/react-query'
import { type Colleague, usersApi } from '@wardline/domain/accounts/usersApi'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '../../components/forms/FormDialog'
import { Notice } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'
import { useMembership } from '../../context/useMembership'
import { CommitmentNotices } from './CommitmentNotices'
import { useCommitments } from './useCommitments'

interface DeactivateDialogProps {
    readonly person: Colleague
    readonly onClose: () => void
}

export function DeactivateDialog({
    person: { id, displayName: name },
    onClose,
}: DeactivateDialogProps): ReactNode {
    const { t } = useTranslation()
    const { api, queries, session } = useServices()
    const isOwn = useMembership().user.id === id
    const commitments = useCommitments(id)
    const { data } = commitments
    const isLive =
        data !== undefined && data.liveRounds + data.liveEmergencies > 0
    const deactivation = useMutation({
        mutationFn: async () => {
            await api.call(usersApi.deactivate, {
                params: { userId: id },
                body: {
                    evenIfLive: isLive,
                    evenInEmergency: Boolean(data?.liveEmergencies),
                },
            })
            await (isOwn ? session.signOut() : queries.refresh(usersApi.list))
        },
        onSuccess: onClose,
        // A round or an emergency may have begun while this was open.
        onError: () => commitments.refetch(),
    })

    return (
        <FormDialog
            title={t('people.deactivateTitle', { name })}
            text={t('people.deactivateHint')}
            action={
                data && {
                    label: t(
                        isLive
                            ? 'people.deactivateAnyway'
                            : 'people.deactivate',
                    ),
                    destructive: true,
                    busy: deactivation.isPending,
                    onPress: deactivation.mutate,
                }
            }
            error={deactivation.error?.message}
            onDismiss={onClose}
        >
            {isOwn && (
                <Notice
                    icon="account-lock-outline"
                    tone="warn"
                    text={t('people.ownAccess')}
                />
            )}
            <CommitmentNotices userId={id} name={name} query={commitments} />
        </FormDialog>
    )
}
