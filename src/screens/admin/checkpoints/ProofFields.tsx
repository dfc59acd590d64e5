import type { CheckpointFormValues } from '@wardline/domain/sites/forms'
import {
    type CheckpointDraft,
    type Method,
    method,
} from '@wardline/domain/sites/schemas'
import {
    formatUid,
    mayNotReadOnIphone,
    registrableUid,
} from '@wardline/domain/sites/tagUid'
import { type ReactNode, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { METHOD_ICONS } from '../../../components/statusStyles'
import { ChoiceChips } from '../../../components/forms/ChoiceChips'
import { FieldHelperText } from '../../../components/forms/FieldHelperText'
import { TextField } from '../../../components/forms/TextField'
import { Notice } from '../../../components/Notice'
import { useServices } from '../../../context/ServicesContext'
import type { Draft } from '../../../context/useDraft'
import { TitledPanel } from '../shared/TitledPanel'
import { toggleItem } from '../shared/toggleItem'
import { ReferencePhotoField } from './ReferencePhotoField'
import { ScanTagDialog } from './ScanTagDialog'

interface ProofFieldsProps {
    readonly draft: Draft<CheckpointFormValues, CheckpointDraft>
}

/** The methods, and the tag and photo that they are judged against. */
export function ProofFields({
    draft: { control, form },
}: ProofFieldsProps): ReactNode {
    const { t } = useTranslation()
    const { system } = useServices().devices
    const [isScanning, setIsScanning] = useState(false)
    const name = useWatch({ control, name: 'name' })
    const uid = useWatch({ control, name: 'nfcUid' })
    const methods = useController({
        control,
        name: 'methods',
        rules: { deps: ['nfcUid', 'refPhotoId'] },
    })
    const photo = useController({ control, name: 'refPhotoId' })
    const chosen = methods.field.value

    // Whoever registers a tag or a photo means it to be checked.
    function choose(needed: Method): void {
        if (!chosen.includes(needed))
            methods.field.onChange([...chosen, needed])
    }

    function endScan(scanned: string | null): void {
        setIsScanning(false)
        if (scanned === null) return
        system.haptic('success')
        choose('nfc')
        form.setValue('nfcUid', formatUid(scanned), {
            shouldDirty: true,
            shouldValidate: true,
        })
    }

    return (
        <>
            <TitledPanel title={t('admin.checkpoints.methods')}>
                <View>
                    <ChoiceChips
                        multiple
                        label={t('admin.checkpoints.methods')}
                        choices={method.options.map((value) => ({
                            value,
                            label: t(`common.methods.${value}`),
                            icon: METHOD_ICONS[value],
                        }))}
                        chosen={chosen}
                        onPick={(picked) => {
                            methods.field.onChange(toggleItem(chosen, picked))
                        }}
                    />
                    <FieldHelperText
                        error={methods.fieldState.error?.message}
                        hint={t('admin.checkpoints.methodsHint')}
                    />
                </View>
            </TitledPanel>
            <TitledPanel title={t('admin.checkpoints.tag')}>
                <TextField
                    control={control}
                    name="nfcUid"
                    label={t('admin.checkpoints.uid')}
                    hint={t('admin.checkpoints.uidHint')}
                    autoCapitalize="characters"
                    autoCorrect={false}
                    onChange={({ nativeEvent }) => {
                        if (registrableUid.safeParse(nativeEvent.text).success)
                            choose('nfc')
                    }}
                />
                {mayNotReadOnIphone(uid) && (
                    <Notice
                        icon="alert-outline"
                        tone="warn"
                        text={t('admin.checkpoints.shortUid')}
                    />
                )}
                <ActionButton
                    kind="tonal"
                    icon="nfc"
                    label={t('admin.checkpoints.scan')}
                    onPress={() => {
                        setIsScanning(true)
                    }}
                />
                {isScanning && <ScanTagDialog onEnd={endScan} />}
            </TitledPanel>
            <TitledPanel title={t('admin.checkpoints.photo')}>
                <ReferencePhotoField
                    subject={name}
                    photoId={photo.field.value}
                    error={photo.fieldState.error?.message}
                    onChange={(photoId) => {
                        photo.field.onChange(photoId)
                        if (photoId) choose('photo')
                    }}
                />
            </TitledPanel>
        </>
    )
}
