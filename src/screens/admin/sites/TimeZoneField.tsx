import { sitesApi } from '@wardline/domain/sites/api'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PickerField } from '../../../components/forms/PickerField'
import { FormDialog } from '../../../components/forms/FormDialog'
import { QueryView } from '../../../components/QueryView'
import { useApiQuery } from '../../../context/useApiQuery'
import { PickerDialog } from '../../../components/forms/PickerDialog'
import { cityOf, offsetLabel } from '../shared/formatTimeZone'

interface TimeZoneFieldProps {
    readonly value: string
    readonly fault?: string
    readonly onChange: (timeZone: string) => void
}

export function TimeZoneField({
    value,
    fault,
    onChange,
}: TimeZoneFieldProps): ReactNode {
    const { t } = useTranslation()
    const reading = useApiQuery(sitesApi.timeZones)
    const [isOpen, setIsOpen] = useState(false)
    const title = t('admin.sites.timeZone')
    const zones = reading.data?.zones ?? []
    const current = zones.find(({ name }) => name === value)
    const options = (
        current ? [current, ...zones.filter((zone) => zone !== current)] : zones
    ).map(({ name, offsetMin }) => ({
        id: name,
        name: cityOf(name),
        detail: `${name.replaceAll('_', ' ')} · ${offsetLabel(offsetMin)}`,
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
                        ? `${cityOf(value)} (${offsetLabel(current.offsetMin)})`
                        : cityOf(value)
                }
                icon="menu-down"
                hint={t('admin.sites.timeZoneHint')}
                error={fault}
                onPress={() => {
                    setIsOpen(true)
                }}
            />
            {isOpen && !reading.data && (
                <FormDialog title={title} onDismiss={close}>
                    <QueryView query={reading}>{() => null}</QueryView>
                </FormDialog>
            )}
            {isOpen && reading.data && (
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
