import { usersApi } from '@wardline/domain/accounts/usersApi'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ChoiceChips } from '../../../components/forms/ChoiceChips'
import { FieldHelperText } from '../../../components/forms/FieldHelperText'
import { FormDialog } from '../../../components/forms/FormDialog'
import { SearchField } from '../../../components/forms/SearchField'
import { QueryView } from '../../../components/QueryView'
import { matchesSearch } from '../../../components/matchesSearch'
import { AppText } from '../../../components/AppText'
import { useServices } from '../../../context/ServicesContext'
import { useDraft } from '../../../context/useDraft'
import { useApiQuery } from '../../../context/useApiQuery'

const MAX_LISTED = 16

interface ReassignDialogProps {
    readonly round: RoundSummary
    readonly onDismiss: () => void
}

export function ReassignDialog({
    round,
    onDismiss,
}: ReassignDialogProps): ReactNode {
    const { t } = useTranslation()
    const { api, board, queries, toast } = useServices()
    const people = useApiQuery(usersApi.list)
    const [search, setSearch] = useState('')
    const draft = useDraft(roundsApi.reassign.body, {
        assigneeIds: round.assignees.map(({ id }) => id),
    })
    const { field, fieldState } = useController({
        control: draft.control,
        name: 'assigneeIds',
    })

    const patrollers = (people.data?.users ?? []).filter(
        ({ role, active }) => role === 'patroller' && active,
    )
    // An assignee who has since been deactivated has no chip, and drops out at the first change.
    const chosen = field.value.filter((id) =>
        patrollers.some((patroller) => patroller.id === id),
    )
    const matching = patrollers.filter(({ displayName }) =>
        matchesSearch(displayName, search),
    )
    const offered = matching.slice(0, MAX_LISTED)
    const listed = patrollers.filter(
        (patroller) =>
            chosen.includes(patroller.id) || offered.includes(patroller),
    )

    function save(): void {
        draft.submit(async (body) => {
            board.applyRound(
                await api.call(roundsApi.reassign, {
                    params: { roundId: round.id },
                    body,
                }),
            )
            await queries.refresh(roundsApi.read)
            toast(t('desk.round.reassigned'))
            onDismiss()
        })
    }

    return (
        <FormDialog
            title={t('desk.round.reassignTitle', { round: round.name })}
            text={t('desk.round.reassignHint')}
            action={{
                label: t('desk.round.reassign'),
                busy: draft.saving,
                onPress: save,
            }}
            error={draft.failure}
            dirty={draft.unsaved}
            onDismiss={onDismiss}
        >
            {patrollers.length > MAX_LISTED && (
                <SearchField
                    label={t('common.search')}
                    value={search}
                    onChange={setSearch}
                />
            )}
            <QueryView query={people}>
                {() => (
                    <>
                        <ChoiceChips
                            multiple
                            label={t('desk.round.patrollers')}
                            choices={listed.map(({ id, displayName }) => ({
                                value: id,
                                label: displayName,
                                icon: chosen.includes(id)
                                    ? 'check'
                                    : 'account-outline',
                            }))}
                            chosen={chosen}
                            onPick={(id) => {
                                field.onChange(
                                    chosen.includes(id)
                                        ? chosen.filter((other) => other !== id)
                                        : [...chosen, id],
                                )
                            }}
                        />
                        {matching.length === 0 && (
                            <AppText tone="neutral">
                                {t('desk.round.noMatch')}
                            </AppText>
                        )}
                        <FieldHelperText
                            error={fieldState.error?.message}
                            hint={
                                matching.length > MAX_LISTED
                                    ? t('desk.round.narrow')
                                    : undefined
                            }
                        />
                    </>
                )}
            </QueryView>
        </FormDialog>
    )
}
