import type { Translated } from '@wardline/domain/locales/languages'
import type { photos as english } from '../en/photos'

export const photos: Translated<typeof english> = {
    take: 'Hacer foto',
    add: 'Añadir foto',
    numbered: 'Foto {{number}}',
    remove: 'Quitar la foto {{number}}',
    enlarge: 'Ampliar: {{label}}',
    closePhoto: 'Cerrar la foto',
    closeCamera: 'Cerrar la cámara',
    reference: 'Referencia',
    referenceOf: 'Foto de referencia de {{subject}}',
    notLoaded: 'No se ha podido cargar la foto',
    notLoadedHint: 'Comprueba la conexión. Aparecerá en cuanto sea posible.',
    notTaken: 'No se ha podido hacer la foto. Inténtalo de nuevo.',
    denied: 'Wardline no puede usar la cámara',
    deniedHint:
        'Las fotos se hacen desde la aplicación. Permite la cámara en los ajustes.',
    deniedInBrowser:
        'Permite la cámara en los ajustes de este sitio, junto a la barra de direcciones del navegador.',
    missing: 'No se ha encontrado ninguna cámara',
    missingHint:
        'Las fotos se hacen desde la aplicación. Conecta una cámara o usa Wardline en un teléfono.',
    unavailable: 'La cámara no se ha iniciado',
    unavailableHint:
        'Cierra cualquier otra aplicación que la esté usando e inténtalo de nuevo.',
    openSettings: 'Abrir ajustes',
}
