import { useMutation } from '@tanstack/react-query'
import type { Role } from '@wardline/domain/accounts/schemas'
import { type Colleague, usersApi } from '@wardline/domain/accounts/usersApi'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '../../components/forms/FormDialog'
import { Notice } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'
import { useMembership } from '../../context/useMembership'
import { ApiError } from '../../services/apiError'
import { CommitmentNotices } from './CommitmentNotices'
import { useCommitments } from './useCommitments'
import { useRefreshPeople } from './useRefreshPeople'

interface ChangeRoleDialogProps {
    readonly person: Colleague
    readonly newRole: Role
    readonly onClose: () => void
}

export function ChangeRoleDialog({
    person: { id, displayName: name, role },
    newRole,
    onClose,
}: ChangeRoleDialogProps): ReactNode {
    const { t } = useTranslation()
    const { api } = useServices()
    const refreshPeople = useRefreshPeople()
    const isOwn = useMembership().user.id === id
    const commitments = useCommitments(id)
    const change = useMutation({
        mutationFn: () =>
            api
                .call(usersApi.change, {
                    params: { userId: id },
                    body: { role: newRole, seen: { role } },
                })
                .finally(refreshPeople),
        onSuccess: onClose,
    })
    const isConflict =
        change.error instanceof ApiError && change.error.code === 'editConflict'

    return (
        <FormDialog
            title={t('people.changeRoleTitle', {
                name,
                role: t(`common.roles.${newRole}`),
            })}
            text={t(`people.roleHints.${newRole}`)}
            action={
                commitments.data && {
                    label: t('people.changeRole'),
                    busy: change.isPending,
                    onPress: change.mutate,
                }
            }
            error={
                isConflict
                    ? t('conflict.role', {
                          name,
                          role: t(`common.roles.${role}`),
                      })
                    : change.error?.message
            }
            onDismiss={onClose}
        >
            {isOwn && (
                <Notice
                    icon="account-lock-outline"
                    tone="warn"
                    text={t('people.ownRole')}
                />
            )}
            <CommitmentNotices userId={id} name={name} query={commitments} />
        </FormDialog>
    )
}
