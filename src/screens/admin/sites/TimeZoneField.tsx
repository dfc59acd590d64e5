import { sitesApi } from '@wardline/domain/sites/api'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PickedField } from '../../../components/forms/PickedField'
import { Prompt } from '../../../components/forms/Prompt'
import { Loaded } from '../../../components/Loaded'
import { useRead } from '../../../context/useRead'
import { PickerPrompt } from '../../../components/forms/PickerPrompt'
import { cityOf, offsetLabel } from './zoneWording'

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
    const reading = useRead(sitesApi.timeZones)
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
            <PickedField
                label={title}
                text={
                    current
                        ? `${cityOf(value)} (${offsetLabel(current.offsetMin)})`
                        : cityOf(value)
                }
                icon="menu-down"
                hint={t('admin.sites.timeZoneHint')}
                fault={fault}
                onPress={() => {
                    setIsOpen(true)
                }}
            />
            {isOpen && !reading.data && (
                <Prompt title={title} onDismiss={close}>
                    <Loaded from={reading}>{() => null}</Loaded>
                </Prompt>
            )}
            {isOpen && reading.data && (
                <PickerPrompt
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
