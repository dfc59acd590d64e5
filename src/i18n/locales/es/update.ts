import type { Translated } from '@wardline/domain/locales/languages'
import type { update as english } from '../en/update'

export const update: Translated<typeof english> = {
    ready: 'Hay una versión nueva de Wardline.',
    reload: 'Recargar',
    needed: 'Actualiza Wardline.',
    outdated: 'Esta versión no puede mostrarlo todo.',
    unreadable: 'Esta versión de Wardline no puede mostrarlo. Actualízala.',
    notFetched: 'No se ha podido cargar esta página',
    notFetchedHint: 'Comprueba la conexión e inténtalo de nuevo.',
    replacedHint:
        'Wardline se ha actualizado. Recarga para abrir esta página. Mientras tanto, la central sigue funcionando.',
}
