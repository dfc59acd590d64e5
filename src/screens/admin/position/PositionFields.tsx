import type { Fix } from '@wardline/domain/geo/position'
import { type ReactNode, useState } from 'react'
import {
    type Control,
    type FieldValues,
    type Path,
    useWatch,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { TextField } from '../../../components/forms/TextField'
import { useServices } from '../../../context/ServicesContext'
import { useFormats } from '../../../i18n/formats'
import { CapturePositionDialog } from './CapturePositionDialog'
import { LocationDeniedDialog } from './LocationDeniedDialog'

interface PositionFieldsProps<Typed extends FieldValues, Parsed> {
    readonly control: Control<Typed, unknown, Parsed>
    readonly name: Path<Typed>
    readonly precise?: boolean
    readonly onCapture: (text: string) => void
}

/** Coordinates that are typed, pasted or captured by GPS. */
export function PositionFields<Typed extends FieldValues, Parsed>({
    control,
    name,
    precise = false,
    onCapture,
}: Readonly<PositionFieldsProps<Typed, Parsed>>): ReactNode {
    const { t } = useTranslation()
    const { locator, system } = useServices().devices
    const { coordinates, distance } = useFormats()
    const text: unknown = useWatch({ control, name })
    const [dialog, setDialog] = useState<'fix' | 'refused' | null>(null)
    const [captured, setCaptured] = useState<Fix | null>(null)
    const accuracyM =
        captured && coordinates(captured) === text ? captured.accuracyM : null
    const close = (): void => {
        setDialog(null)
    }

    async function requestPermission(): Promise<void> {
        const permission = await locator.askPermission('foreground')
        setDialog(
            permission === 'foreground' || permission === 'always'
                ? 'fix'
                : 'refused',
        )
    }

    function capture(fix: Fix): void {
        system.haptic('success')
        setCaptured(fix)
        onCapture(coordinates(fix))
        close()
    }

    return (
        <>
            <TextField
                control={control}
                name={name}
                label={t('admin.position.coordinates')}
                hint={
                    accuracyM === null
                        ? t('admin.position.hint')
                        : t('admin.position.captured', {
                              accuracy: distance(accuracyM),
                          })
                }
                placeholder="51.5074, -0.0218"
                autoCapitalize="none"
                autoCorrect={false}
            />
            <ActionButton
                kind="tonal"
                icon="crosshairs-gps"
                label={t('admin.position.capture')}
                onPress={() => void requestPermission()}
            />
            {dialog === 'fix' && (
                <CapturePositionDialog
                    precise={precise}
                    onUse={capture}
                    onDismiss={close}
                />
            )}
            {dialog === 'refused' && <LocationDeniedDialog onDismiss={close} />}
        </>
    )
}
