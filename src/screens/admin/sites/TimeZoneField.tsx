import { sitesApi } from '@wardline/domain/sites/api'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PickerField } from '../../../components/forms/PickerField'
import { FormDialog } from '../../../components/forms/FormDialog'
import { Notice } from '../../../components/Notice'
import { QueryView } from '../../../components/QueryView'
import { useApiQuery } from '../../../context/useApiQuery'
import { PickerDialog } from '../../../components/forms/PickerDialog'
import { formatUtcOffset, useFormats } from '../../../i18n/formats'

interface TimeZoneFieldProps {
    readonly value: string
    /** The zone at the site's position, once it is known. */
    readonly proposed: string | null
    readonly error?: string
    readonly onChange: (timeZone: string) => void
}

export function TimeZoneField({
    value,
    proposed,
    error,
    onChange,
}: TimeZoneFieldProps): ReactNode {
    const { t } = useTranslation()
    const { zoneCity } = useFormats()
    const query = useApiQuery(sitesApi.timeZones)
    const [isOpen, setIsOpen] = useState(false)
    const title = t('admin.sites.timeZone')
    const zones = query.data?.zones ?? []
    const current = zones.find(({ name }) => name === value)
    const options = (
        current ? [current, ...zones.filter((zone) => zone !== current)] : zones
    ).map(({ name, offsetMin, cities, otherNames }) => ({
        id: name,
        name: zoneCity(name),
        detail: [
            `${name.replaceAll('_', ' ')} · ${formatUtcOffset(offsetMin)}`,
            cities.map(zoneCity).join(', '),
        ]
            .join('\n')
            .trim(),
        keywords: [...cities, ...otherNames].join(' '),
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
                        ? `${zoneCity(value)} (${formatUtcOffset(current.offsetMin)})`
                        : zoneCity(value)
                }
                icon="menu-down"
                hint={t(
                    proposed === value
                        ? 'admin.sites.zoneOfPosition'
                        : 'admin.sites.timeZoneHint',
                )}
                error={error}
                onPress={() => {
                    setIsOpen(true)
                }}
            />
            {proposed !== null && proposed !== value && (
                <Notice
                    icon="clock-alert-outline"
                    tone="warn"
                    text={t('admin.sites.otherZone', {
                        city: zoneCity(proposed),
                    })}
                    action={{
                        label: t('admin.sites.useZone'),
                        onPress: () => {
                            onChange(proposed)
                        },
                    }}
                />
            )}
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
