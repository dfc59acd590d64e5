import { usersApi } from '@wardline/domain/accounts/usersApi'
import { createRange } from '@wardline/domain/reports/range'
import { coverDraft } from '@wardline/domain/rounds/cover'
import { coversApi } from '@wardline/domain/rounds/coversApi'
import { type SiteClock, toWallTime } from '@wardline/domain/time/siteClock'
import { DAY } from '@wardline/domain/time/units'
import { type ReactNode, useState } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '../../components/forms/FormDialog'
import { RangeFields } from '../../components/forms/RangeFields'
import { SelectField } from '../../components/forms/SelectField'
import { QueryView } from '../../components/QueryView'
import { useServices } from '../../context/ServicesContext'
import { useApiQuery } from '../../context/useApiQuery'
import { useDraft } from '../../context/useDraft'

interface CoverDialogProps {
    readonly absentId?: string
    /** The end to propose, as `toWallTime` gives it. A day from now, unless given. */
    readonly until?: Date
    readonly onDismiss: () => void
}

function CoverForm({
    absentId,
    until,
    siteClock,
    onDismiss,
}: CoverDialogProps & { readonly siteClock: SiteClock }): ReactNode {
    const { t } = useTranslation()
    const { api, clock, queries, toast } = useServices()
    const people = useApiQuery(usersApi.list)
    const [hasInvalidTime, setHasInvalidTime] = useState(false)
    const [openedAt] = useState(() =>
        toWallTime(clock.now(), siteClock).getTime(),
    )
    const draft = useDraft(coverDraft, {
        absentId,
        ...createRange(openedAt, until?.getTime() ?? openedAt + DAY),
    })
    const { control, form } = draft
    const [from, to, chosenId] = useWatch({
        control,
        name: ['from', 'to', 'absentId'],
    })
    const { errors } = useFormState({ control })
    const options = (people.data?.users ?? [])
        .filter(
            ({ id, role, active }) =>
                id === absentId || (role === 'patroller' && active),
        )
        .map(({ id, displayName }) => ({ id, name: displayName }))

    function save(): void {
        if (hasInvalidTime) return
        draft.submit(async (body) => {
            const { absent, replacement } = await api.call(coversApi.add, {
                body,
            })
            onDismiss()
            toast(
                t('schedule.cover.summary', {
                    absent: absent.name,
                    replacement: replacement.name,
                }),
            )
            await queries.refresh(coversApi.list, usersApi.commitments)
        })
    }

    return (
        <FormDialog
            title={t('schedule.cover.add')}
            text={t('schedule.cover.hint')}
            action={{
                label: t('schedule.cover.save'),
                busy: draft.saving,
                onPress: save,
            }}
            error={(errors.to ?? errors.from)?.message ?? draft.failure}
            dirty={draft.unsaved}
            onDismiss={onDismiss}
        >
            <QueryView query={people}>
                {() => (
                    <>
                        <SelectField
                            control={control}
                            name="absentId"
                            label={t('schedule.cover.absent')}
                            options={options}
                        />
                        <SelectField
                            control={control}
                            name="replacementId"
                            label={t('schedule.cover.replacement')}
                            options={options.filter(
                                ({ id }) => id !== chosenId,
                            )}
                        />
                    </>
                )}
            </QueryView>
            <RangeFields
                range={{ from, to }}
                onChange={(range) => {
                    form.setValue('from', range.from, { shouldDirty: true })
                    form.setValue('to', range.to, { shouldDirty: true })
                    form.clearErrors()
                }}
                onInvalidChange={setHasInvalidTime}
            />
        </FormDialog>
    )
}

export function CoverDialog(props: CoverDialogProps): ReactNode {
    const { t } = useTranslation()
    const query = useApiQuery(coversApi.list)
    if (query.data) return <CoverForm {...props} siteClock={query.data.clock} />
    return (
        <FormDialog title={t('schedule.cover.add')} onDismiss={props.onDismiss}>
            <QueryView query={query}>{() => null}</QueryView>
        </FormDialog>
    )
}
