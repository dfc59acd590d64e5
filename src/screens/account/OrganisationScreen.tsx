import {
    LOST_CONTACT_MINUTES,
    organisationApi,
    organisationSettings,
} from '@wardline/domain/accounts/organisationApi'
import { withProblem } from '@wardline/domain/api/problems'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { ActionButton } from '../../components/ActionButton'
import { ErrorNotice } from '../../components/ErrorNotice'
import { DiscardGuard } from '../../components/forms/DiscardGuard'
import { TextField } from '../../components/forms/TextField'
import { Page } from '../../components/shell/Page'
import { leavePage } from '../../components/shell/PageHeader'
import { useServices } from '../../context/ServicesContext'
import { useDraft } from '../../context/useDraft'
import { useMembership } from '../../context/useMembership'
import { SettingsGroup } from './SettingsGroup'

const settingsForm = organisationSettings.extend({
    lostContactMin: z
        .string()
        .trim()
        .min(1)
        .refine(
            (typed) => /^\d+([.,]0)?( ?min)?$/i.test(typed),
            withProblem('notWhole'),
        )
        .transform((typed) => Number.parseInt(typed))
        .pipe(organisationSettings.shape.lostContactMin),
})

export function OrganisationScreen(): ReactNode {
    const { t } = useTranslation()
    const { api, session, toast } = useServices()
    const { name, emergencyNumber, lostContactMin } =
        useMembership().organisation
    const draft = useDraft(settingsForm, {
        name,
        emergencyNumber,
        lostContactMin: String(lostContactMin),
    })

    function save(): void {
        draft.submit(async (body) => {
            await api.call(organisationApi.change, { body })
            await session.refresh()
            toast(t('common.saved'))
            leavePage()
        })
    }

    return (
        <Page
            title={t('account.organisation.title')}
            footer={
                <>
                    <ErrorNotice text={draft.failure} />
                    <ActionButton
                        icon="check"
                        label={t('common.save')}
                        busy={draft.saving}
                        onPress={save}
                    />
                </>
            }
        >
            <DiscardGuard when={draft.unsaved} />
            <SettingsGroup title={t('account.organisation.identity')}>
                <TextField
                    control={draft.control}
                    name="name"
                    label={t('account.organisation.name')}
                    hint={t('account.organisation.nameHint')}
                    autoCapitalize="words"
                />
            </SettingsGroup>
            <SettingsGroup title={t('account.organisation.emergencies')}>
                <TextField
                    control={draft.control}
                    name="emergencyNumber"
                    label={t('account.organisation.emergencyNumber')}
                    hint={t('account.organisation.emergencyHint')}
                    inputMode="tel"
                />
            </SettingsGroup>
            <SettingsGroup title={t('common.alertTypes.lost_contact')}>
                <TextField
                    control={draft.control}
                    name="lostContactMin"
                    label={t('account.organisation.lostContact')}
                    hint={t(
                        'account.organisation.lostContactHint',
                        LOST_CONTACT_MINUTES,
                    )}
                    inputMode="numeric"
                />
            </SettingsGroup>
        </Page>
    )
}
