import { formatCallee } from '@wardline/domain/alerts/logText'
import type { Edit } from '@wardline/domain/api/edits'
import { sitesApi } from '@wardline/domain/sites/api'
import { siteForm } from '@wardline/domain/sites/forms'
import { toCurrentZoneName } from '@wardline/domain/sites/renamedZones'
import type { Site, SiteDraft } from '@wardline/domain/sites/schemas'
import { randomUUID } from 'expo-crypto'
import { getCalendars } from 'expo-localization'
import { type ReactNode, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { ConflictDialog } from '../../../components/forms/ConflictDialog'
import { DiscardGuard } from '../../../components/forms/DiscardGuard'
import { TextField } from '../../../components/forms/TextField'
import { joinScenes } from '../../../components/map/scene'
import { Panel } from '../../../components/Panel'
import { useServices } from '../../../context/ServicesContext'
import { useRecordDraft } from '../../../context/useRecordDraft'
import { useFormats } from '../../../i18n/formats'
import { ErrorSummary } from '../shared/ErrorSummary'
import { MapPage } from '../shared/MapPage'
import { useAfterSave } from '../shared/useAfterSave'
import { getPointsAround } from '../shared/scenes'
import { TitledPanel } from '../shared/TitledPanel'
import { PositionFields } from '../position/PositionFields'
import { usePin } from '../position/usePin'
import { ContactsField } from './ContactsField'
import { SameNameNotice } from './SameNameNotice'
import { TimeZoneField } from './TimeZoneField'
import { useSiteZone } from './useSiteZone'

const MAP_RADIUS_M = 200

interface SiteFormProps {
    readonly site?: Site
    readonly onSaved: (site: Site) => void
}

export function SiteForm({ site, onSaved }: SiteFormProps): ReactNode {
    const { t } = useTranslation()
    const { api, queries } = useServices()
    const afterSave = useAfterSave()
    const { coordinates, zoneCity } = useFormats()
    const [clientId] = useState(randomUUID)
    const draft = useRecordDraft(siteForm, {
        blank: {
            name: '',
            address: '',
            position: '',
            timeZone: toCurrentZoneName(getCalendars()[0].timeZone ?? ''),
            instructions: '',
            contacts: [],
        },
        cached: site,
        read: async () => {
            const { sites } = await queries.fetch(sitesApi.overview)
            return sites.find(({ id }) => id === site?.id)
        },
        toValues: ({ lat, lng, ...rest }) => ({
            ...rest,
            position: coordinates({ lat, lng }),
        }),
        groups: { position: ['lat', 'lng'] },
    })
    const { control, form } = draft
    const zone = useController({ control, name: 'timeZone' })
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
    const siteZone = useSiteZone(zone.field, point, !site)
    const name = useWatch({ control, name: 'name' })

    async function save(
        whole: SiteDraft,
        edit: Edit<SiteDraft>,
    ): Promise<void> {
        const saved = site
            ? await api.call(sitesApi.update, {
                  params: { siteId: site.id },
                  body: edit,
              })
            : await api.call(sitesApi.create, {
                  body: { ...(await siteZone.withZone(whole)), clientId },
              })
        await afterSave(t('admin.sites.saved'), () => {
            onSaved(saved)
        })
    }

    const contacts = useController({ control, name: 'contacts' })
    const labels = {
        name: t('admin.name'),
        address: t('admin.sites.address'),
        timeZone: t('admin.sites.timeZone'),
        position: t('admin.position.title'),
        instructions: t('admin.sites.instructions'),
        contacts: t('calls.contacts.title'),
    }
    return (
        <MapPage
            title={
                site ? t('admin.sites.editTitle') : t('admin.sites.newTitle')
            }
            map={{
                scene: joinScenes({
                    markers: point
                        ? [
                              {
                                  id: 'site',
                                  point,
                                  kind: 'pin',
                                  tone: 'primary',
                                  accessibilityLabel: labels.position,
                              },
                          ]
                        : [],
                }),
                fitKey,
                focus: point ? getPointsAround(point, MAP_RADIUS_M) : undefined,
                caption: point ? undefined : t('admin.position.none'),
                onPressMap: movePin,
            }}
            footer={
                <>
                    <ErrorSummary draft={draft} labels={labels} />
                    <ActionButton
                        icon="check"
                        label={t('admin.sites.save')}
                        busy={draft.saving}
                        onPress={() => {
                            draft.submit(save)
                        }}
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
                        contacts: (record) =>
                            record.contacts
                                .map(
                                    (contact) =>
                                        `${formatCallee(t, contact)}: ${contact.number}`,
                                )
                                .join('\n'),
                        timeZone: ({ timeZone }) => zoneCity(timeZone),
                    }}
                />
            )}
            <Panel>
                <TextField
                    control={control}
                    name="name"
                    label={labels.name}
                    autoCapitalize="words"
                />
                <SameNameNotice siteId={site?.id ?? clientId} name={name} />
                <TextField
                    control={control}
                    name="address"
                    label={labels.address}
                    autoCapitalize="words"
                />
            </Panel>
            <TitledPanel title={labels.position}>
                <PositionFields
                    control={control}
                    name="position"
                    onCapture={setPosition}
                />
                <TimeZoneField
                    {...siteZone.field}
                    error={zone.fieldState.error?.message}
                />
            </TitledPanel>
            <Panel>
                <TextField
                    control={control}
                    name="instructions"
                    label={labels.instructions}
                    hint={t('admin.sites.instructionsHint')}
                    multiline
                />
            </Panel>
            <ContactsField
                value={contacts.field.value}
                error={contacts.fieldState.error?.message}
                onChange={contacts.field.onChange}
            />
        </MapPage>
    )
}
