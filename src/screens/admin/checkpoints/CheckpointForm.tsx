import type { Edit } from '@wardline/domain/api/edits'
import { metresBetween } from '@wardline/domain/geo/distance'
import { checkpointsApi } from '@wardline/domain/sites/api'
import { checkpointForm } from '@wardline/domain/sites/forms'
import {
    type Checkpoint,
    type CheckpointDraft,
    RADIUS_M,
    type Site,
} from '@wardline/domain/sites/schemas'
import { formatUid } from '@wardline/domain/sites/tagUid'
import { randomUUID } from 'expo-crypto'
import { type ReactNode, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { ConflictDialog } from '../../../components/forms/ConflictDialog'
import { DiscardGuard } from '../../../components/forms/DiscardGuard'
import { TextField } from '../../../components/forms/TextField'
import { IconAction } from '../../../components/IconAction'
import { Notice } from '../../../components/Notice'
import { Panel } from '../../../components/Panel'
import { StoredPhoto } from '../../../components/photos/StoredPhoto'
import { leavePage } from '../../../components/shell/PageHeader'
import { useServices } from '../../../context/ServicesContext'
import { useRecordDraft } from '../../../context/useRecordDraft'
import { useFormats } from '../../../i18n/formats'
import { ErrorSummary } from '../shared/ErrorSummary'
import { MapPage } from '../shared/MapPage'
import { useAfterSave } from '../shared/useAfterSave'
import { PositionFields } from '../position/PositionFields'
import { usePin } from '../position/usePin'
import { createCheckpointScene } from './checkpointScene'
import { DeleteCheckpointDialog } from './DeleteCheckpointDialog'
import { ProofFields } from './ProofFields'
import { RadiusSlider } from './RadiusSlider'

/** Further from its site than this, a checkpoint more likely has a lost minus sign or a swapped pair. */
const FAR_FROM_SITE_M = 2000

interface CheckpointFormProps {
    readonly site: Site
    readonly others: readonly Checkpoint[]
    readonly checkpoint?: Checkpoint
    /** The one just saved, whose radius and methods a new one starts with. */
    readonly previous?: Checkpoint
    readonly onNext: (saved: Checkpoint) => void
}

export function CheckpointForm({
    site,
    others,
    checkpoint,
    previous,
    onNext,
}: CheckpointFormProps): ReactNode {
    const { t } = useTranslation()
    const { api, photos, queries } = useServices()
    const afterSave = useAfterSave()
    const { coordinates, distance } = useFormats()
    const [clientId] = useState(randomUUID)
    const [isDeleting, setIsDeleting] = useState(false)
    const draft = useRecordDraft(checkpointForm, {
        blank: {
            name: '',
            position: '',
            nfcUid: '',
            refPhotoId: null,
            radiusM: previous?.radiusM ?? RADIUS_M.usual,
            methods: previous?.methods ?? ['geo'],
        },
        cached: checkpoint,
        read: async () => {
            const { checkpoints } = await queries.fetch(checkpointsApi.list, {
                params: { siteId: site.id },
            })
            return checkpoints.find(({ id }) => id === checkpoint?.id)
        },
        toValues: ({ lat, lng, nfcUid, ...rest }) => ({
            ...rest,
            position: coordinates({ lat, lng }),
            nfcUid: formatUid(nfcUid ?? ''),
        }),
        groups: { position: ['lat', 'lng'] },
    })
    const { control, form } = draft
    const { field: radius } = useController({ control, name: 'radiusM' })
    const setPosition = (text: string): void => {
        form.setValue('position', text, {
            shouldDirty: true,
            shouldValidate: true,
        })
    }
    const { point, fitKey, movePin } = usePin(
        useWatch({ control, name: 'position' }),
        setPosition,
    )
    const fromSiteM = point ? metresBetween(site, point) : 0

    async function save(
        whole: CheckpointDraft,
        edit: Edit<CheckpointDraft>,
        onDone: typeof onNext,
    ): Promise<void> {
        if (whole.refPhotoId) await photos.upload(whole.refPhotoId, null)
        const saved = checkpoint
            ? await api.call(checkpointsApi.revise, {
                  params: { checkpointId: checkpoint.id },
                  body: edit,
              })
            : await api.call(checkpointsApi.create, {
                  params: { siteId: site.id },
                  body: { ...whole, clientId },
              })
        await afterSave(
            t('admin.checkpoints.saved', { name: saved.name }),
            () => {
                onDone(saved)
            },
        )
    }

    function saveAnd(onDone: typeof onNext): void {
        draft.submit((whole, edit) => save(whole, edit, onDone))
    }

    const labels = {
        name: t('admin.name'),
        position: t('admin.position.coordinates'),
        radiusM: t('admin.checkpoints.radius'),
        methods: t('admin.checkpoints.methods'),
        nfcUid: t('admin.checkpoints.tag'),
        refPhotoId: t('admin.checkpoints.photo'),
    }
    const footer = (
        <>
            <ErrorSummary draft={draft} labels={labels} />
            <View className="flex-row flex-wrap items-center gap-2">
                <ActionButton
                    kind={checkpoint ? 'main' : 'outline'}
                    grow
                    label={t('common.save')}
                    busy={draft.saving}
                    onPress={() => {
                        saveAnd(leavePage)
                    }}
                />
                {!checkpoint && (
                    <ActionButton
                        grow
                        label={t('admin.checkpoints.saveAndNext')}
                        disabled={draft.saving}
                        onPress={() => {
                            saveAnd(onNext)
                        }}
                    />
                )}
            </View>
        </>
    )
    return (
        <MapPage
            title={
                checkpoint
                    ? t('admin.checkpoints.editTitle')
                    : t('admin.checkpoints.newTitle')
            }
            subtitle={site.name}
            actions={
                checkpoint && (
                    <IconAction
                        icon="trash-can-outline"
                        label={t('admin.checkpoints.delete')}
                        onPress={() => {
                            setIsDeleting(true)
                        }}
                    />
                )
            }
            map={{
                ...createCheckpointScene(site, others, {
                    point,
                    radiusM: radius.value,
                    label: t('admin.checkpoints.pin'),
                }),
                fitKey,
                onPressMap: movePin,
            }}
            footer={footer}
        >
            <DiscardGuard when={draft.unsaved && !isDeleting} />
            {draft.conflict && (
                <ConflictDialog
                    conflict={draft.conflict}
                    labels={labels}
                    formats={{
                        radiusM: ({ radiusM }) => distance(radiusM),
                        methods: ({ methods }) =>
                            methods
                                .map((method) => t(`common.methods.${method}`))
                                .join(', '),
                        refPhotoId: ({ refPhotoId }) =>
                            refPhotoId && (
                                <StoredPhoto
                                    photoId={refPhotoId}
                                    copy="original"
                                    pressDisabled
                                    label={labels.refPhotoId}
                                    style={{ height: 96 }}
                                />
                            ),
                    }}
                />
            )}
            <Panel>
                <TextField control={control} name="name" label={labels.name} />
                <PositionFields
                    control={control}
                    name="position"
                    precise
                    onCapture={setPosition}
                />
                {fromSiteM > FAR_FROM_SITE_M && (
                    <Notice
                        icon="map-marker-question-outline"
                        tone="warn"
                        text={t('admin.checkpoints.far', {
                            distance: distance(fromSiteM),
                            site: site.name,
                        })}
                    />
                )}
                <RadiusSlider value={radius.value} onChange={radius.onChange} />
            </Panel>
            <ProofFields draft={draft} />
            {checkpoint && isDeleting && (
                <DeleteCheckpointDialog
                    checkpoint={checkpoint}
                    onDismiss={() => {
                        setIsDeleting(false)
                    }}
                />
            )}
        </MapPage>
    )
}
