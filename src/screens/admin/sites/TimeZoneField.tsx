import { sitesApi } from '@wardline/domain/sites/api'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PickerField } from '../../../components/forms/PickerField'
import { FormDialog } from '../../../components/forms/FormDialog'
import { QueryView } from '../../../components/QueryView'
import { useApiQuery } from '../../../context/useApiQuery'
import { PickerDialog } from '../../../components/forms/PickerDialog'
import { formatZoneCity, formatUtcOffset } from '../shared/formatTimeZone'

interface TimeZoneFieldProps {
    readonly value: string
    readonly error?: string
    readonly onChange: (timeZone: string) => void
}

export function TimeZoneField({
    value,
    error,
    onChange,
}: TimeZoneFieldProps): ReactNode {
    const { t } = useTranslation()
    const query = useApiQuery(sitesApi.timeZones)
    const [isOpen, setIsOpen] = useState(false)
    const title = t('admin.sites.timeZone')
    const zones = query.data?.zones ?? []
    const current = zones.find(({ name }) => name === value)
    const options = (
        current ? [current, ...zones.filter((zone) => zone !== current)] : zones
    ).map(({ name, offsetMin }) => ({
        id: name,
        name: formatZoneCity(name),
        detail: `${name.replaceAll('_', ' ')} · ${formatUtcOffset(offsetMin)}`,
    }))
    const close = (): void => {
        setIsOpen(false)
    }

    return (
        <>
            <PickerField
                label={title}
                text={
                    current
                        ? `${formatZoneCity(value)} (${formatUtcOffset(current.offsetMin)})`
                        : formatZoneCity(value)
                }
                icon="menu-down"
                hint={t('admin.sites.timeZoneHint')}
                error={error}
                onPress={() => {
                    setIsOpen(true)
                }}
            />
            {isOpen && !query.data && (
                <FormDialog title={title} onDismiss={close}>
                    <QueryView query={query}>{() => null}</QueryView>
                </FormDialog>
            )}
            {isOpen && query.data && (
                <PickerDialog
                    title={title}
                    kind="radio"
                    options={options}
                    chosen={[value]}
                    searchLabel={t('admin.sites.zoneSearch')}
                    onPick={(timeZone) => {
                        onChange(timeZone)
                        close()
                    }}
                    onClose={close}
                />
            )}
        </>
    )
}
