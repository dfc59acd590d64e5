import { useMutation } from '@tanstack/react-query'
import {
    type Passkey,
    passkeysApi,
} from '@wardline/domain/accounts/passkeysApi'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '../../components/forms/FormDialog'
import { IconAction } from '../../components/IconAction'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { useServices } from '../../context/ServicesContext'
import { useNow } from '../../context/useNow'
import { useFormats } from '../../i18n/formats'

interface PasskeyRowProps {
    readonly passkey: Passkey
}

function Usage({ passkey: { createdAt, usedAt } }: PasskeyRowProps): ReactNode {
    const { t } = useTranslation()
    const { ago } = useFormats()
    const now = useNow()
    const added = ago(now - createdAt)
    return usedAt === null
        ? t('account.passkeys.unused', { added })
        : t('account.passkeys.used', { added, used: ago(now - usedAt) })
}

export function PasskeyRow({ passkey }: PasskeyRowProps): ReactNode {
    const { t } = useTranslation()
    const { api, queries } = useServices()
    const { id, name } = passkey
    const [isConfirming, setIsAsking] = useState(false)
    const removal = useMutation({
        mutationFn: () =>
            api.call(passkeysApi.remove, { params: { passkeyId: id } }),
        onSettled: () => queries.refresh(passkeysApi.list),
    })

    return (
        <>
            <ListRow
                title={name}
                detail={<Usage passkey={passkey} />}
                leading={<IconDisc icon="key-outline" tone="good" />}
                trailing={
                    <IconAction
                        icon="delete-outline"
                        tone="neutral"
                        label={t('account.passkeys.removeNamed', { name })}
                        onPress={() => {
                            removal.reset()
                            setIsAsking(true)
                        }}
                    />
                }
            />
            {isConfirming && (
                <FormDialog
                    title={t('account.passkeys.removeTitle', { name })}
                    text={t('account.passkeys.removeHint')}
                    action={{
                        label: t('account.passkeys.remove'),
                        destructive: true,
                        busy: removal.isPending,
                        onPress: removal.mutate,
                    }}
                    error={removal.error?.message}
                    onDismiss={() => {
                        setIsAsking(false)
                    }}
                />
            )}
        </>
    )
}
