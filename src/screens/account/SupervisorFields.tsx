import type { ReactNode } from 'react'
import type { Control, Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextField } from '../../components/forms/TextField'
import { SettingsGroup } from './SettingsGroup'

interface SupervisorValues {
    readonly supervisor: Record<'name' | 'phone' | 'email', string | null>
}

export function SupervisorFields<Typed extends SupervisorValues, Parsed>({
    control,
}: {
    readonly control: Control<Typed, unknown, Parsed>
}): ReactNode {
    const { t } = useTranslation()
    return (
        <SettingsGroup title={t('calls.roles.supervisor')}>
            <TextField
                control={control}
                name={'supervisor.name' as Path<Typed>}
                label={t('calls.supervisor.name')}
                autoCapitalize="words"
            />
            <TextField
                control={control}
                name={'supervisor.phone' as Path<Typed>}
                label={t('calls.supervisor.phone')}
                hint={t('calls.supervisor.phoneHint')}
                inputMode="tel"
            />
            <TextField
                control={control}
                name={'supervisor.email' as Path<Typed>}
                label={t('calls.supervisor.email')}
                hint={t('calls.supervisor.emailHint')}
                inputMode="email"
                autoCapitalize="none"
            />
        </SettingsGroup>
    )
}
