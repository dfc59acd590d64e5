import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { FormDialog } from '../../../components/forms/FormDialog'
import { CoverDialog } from '../../cover/CoverDialog'
import { CoverRow } from '../../cover/CoverRow'
import { useCovers } from '../../cover/useCovers'
import { RunNowDialog } from './RunNowDialog'

interface BoardActionsProps {
    readonly onOpenRound: (roundId: string) => void
}

export function BoardActions({ onOpenRound }: BoardActionsProps): ReactNode {
    const { t } = useTranslation()
    const [dialog, setDialog] = useState<
        'runNow' | 'covers' | 'newCover' | null
    >(null)
    const covers = useCovers().data?.covers ?? []
    const count = covers.length
    const close = (): void => {
        setDialog(null)
    }
    return (
        <View className="flex-row flex-wrap gap-2">
            <ActionButton
                grow
                kind="tonal"
                icon="play-outline"
                label={t('schedule.extra.action')}
                onPress={() => {
                    setDialog('runNow')
                }}
            />
            <ActionButton
                grow
                kind="outline"
                icon="account-switch-outline"
                label={t(
                    count > 0
                        ? 'schedule.cover.counted'
                        : 'schedule.cover.title',
                    { count },
                )}
                onPress={() => {
                    setDialog(count > 0 ? 'covers' : 'newCover')
                }}
            />
            {dialog === 'runNow' && (
                <RunNowDialog
                    onSent={(roundId) => {
                        close()
                        onOpenRound(roundId)
                    }}
                    onDismiss={close}
                />
            )}
            {dialog === 'covers' && (
                <FormDialog
                    title={t('schedule.cover.title')}
                    text={count > 0 ? undefined : t('schedule.cover.none')}
                    action={{
                        label: t('schedule.cover.add'),
                        onPress: () => {
                            setDialog('newCover')
                        },
                    }}
                    dismissLabel={t('common.close')}
                    onDismiss={close}
                >
                    {covers.map((cover) => (
                        <CoverRow key={cover.id} cover={cover} />
                    ))}
                </FormDialog>
            )}
            {dialog === 'newCover' && <CoverDialog onDismiss={close} />}
        </View>
    )
}
