import {
    LOST_CONTACT_MINUTES,
    organisationApi,
    organisationSettings,
} from '@wardline/domain/accounts/organisationApi'
import { parseMinutes } from '@wardline/domain/parsing/minutes'
import { parsedText } from '@wardline/domain/parsing/parsedText'
import { INACTIVITY_MINUTES } from '@wardline/domain/welfare/rules'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { ActionButton } from '../../components/ActionButton'
import { ErrorNotice } from '../../components/ErrorNotice'
import { ConflictDialog } from '../../components/forms/ConflictDialog'
import { DiscardGuard } from '../../components/forms/DiscardGuard'
import { TextField } from '../../components/forms/TextField'
import { Page } from '../../components/shell/Page'
import { leavePage } from '../../components/shell/PageHeader'
import { useServices } from '../../context/ServicesContext'
import { readMembership, useMembership } from '../../context/useMembership'
import { useRecordDraft } from '../../context/useRecordDraft'
import { SettingsGroup } from './SettingsGroup'
import { SupervisorFields } from './SupervisorFields'

const minutes = parsedText(parseMinutes)
const settingsForm = organisationSettings.extend({
    lostContactMin: minutes.pipe(organisationSettings.shape.lostContactMin),
    inactivityMin: z
        .string()
        .transform((typed) => typed.trim() || null)
        .pipe(minutes.nullable())
        .pipe(organisationSettings.shape.inactivityMin),
})

export function OrganisationScreen(): ReactNode {
    const { t } = useTranslation()
    const { api, session, toast } = useServices()
    const draft = useRecordDraft(settingsForm, {
        cached: useMembership().organisation,
        read: async () => (await readMembership(session))?.organisation,
        toValues: ({ lostContactMin, inactivityMin, ...rest }) => ({
            ...rest,
            supervisor: {
                name: rest.supervisor.name,
                phone: rest.supervisor.phone ?? '',
                email: rest.supervisor.email ?? '',
            },
            lostContactMin: String(lostContactMin),
            inactivityMin: String(inactivityMin ?? ''),
        }),
    })

    function save(): void {
        draft.submit(async (_whole, body) => {
            await api.call(organisationApi.change, { body })
            await session.refresh()
            toast(t('common.saved'))
            leavePage()
        })
    }

    const labels = {
        name: t('account.organisation.name'),
        supervisor: t('calls.roles.supervisor'),
        emergencyNumber: t('account.organisation.emergencyNumber'),
        lostContactMin: t('account.organisation.lostContact'),
        inactivityMin: t('welfare.setting.label'),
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
            {draft.conflict && (
                <ConflictDialog
                    conflict={draft.conflict}
                    labels={labels}
                    formats={{
                        supervisor: ({ supervisor: { name, phone, email } }) =>
                            [name, phone, email].filter(Boolean).join('\n'),
                    }}
                />
            )}
            <SettingsGroup title={t('account.organisation.identity')}>
                <TextField
                    control={draft.control}
                    name="name"
                    label={labels.name}
                    hint={t('account.organisation.nameHint')}
                    autoCapitalize="words"
                />
            </SettingsGroup>
            <SettingsGroup title={t('account.organisation.emergencies')}>
                <TextField
                    control={draft.control}
                    name="emergencyNumber"
                    label={labels.emergencyNumber}
                    hint={t('account.organisation.emergencyHint')}
                    inputMode="tel"
                />
            </SettingsGroup>
            <SupervisorFields control={draft.control} />
            <SettingsGroup title={t('common.alertTypes.lost_contact')}>
                <TextField
                    control={draft.control}
                    name="lostContactMin"
                    label={labels.lostContactMin}
                    hint={t(
                        'account.organisation.lostContactHint',
                        LOST_CONTACT_MINUTES,
                    )}
                    inputMode="numeric"
                />
            </SettingsGroup>
            <SettingsGroup title={t('common.destinations.welfare')}>
                <TextField
                    control={draft.control}
                    name="inactivityMin"
                    label={labels.inactivityMin}
                    hint={t('welfare.setting.hint', INACTIVITY_MINUTES)}
                    inputMode="numeric"
                />
            </SettingsGroup>
        </Page>
    )
}
